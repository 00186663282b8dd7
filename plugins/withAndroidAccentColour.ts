import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  type Mod,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const COLOUR_NAME = 'colorAccent';

function createColourMod(value: string): Mod<AndroidConfig.Resources.ResourceXML> {
  return (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: COLOUR_NAME,
      value,
    });
    return modConfig;
  };
}

/** Tints native alerts, the time picker and text selection, which AppCompat otherwise draws teal. */
export default function withAndroidAccentColour(
  config: ExpoConfig,
  colours: { light: string; dark: string },
): ExpoConfig {
  config = withAndroidColors(config, createColourMod(colours.light));
  config = withAndroidColorsNight(config, createColourMod(colours.dark));
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOUR_NAME,
      value: `@color/${COLOUR_NAME}`,
    });
    return modConfig;
  });
}
