import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLOUR_NAMES, NAMED_COLOURS } from '../domain/talk/namedColours';
import { getZonePalette } from '../theme/getZonePalette';
import { SPACING } from '../theme/metrics';
import { ColourDot } from './ColourDot';
import { ExpandIcon } from './ExpandIcon';
import { RowContent } from './RowContent';
import { Touchable } from './Touchable';

type ColourPickerProps = { colour: string; onChange: (colour: string) => void };

/** A row that names `colour` and expands to the palette. */
export function ColourPicker({ colour, onChange }: ColourPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedName = COLOUR_NAMES.find((name) => NAMED_COLOURS[name] === colour);
  return (
    <View>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <RowContent
          label={t('editor.colour')}
          value={t(`editor.colours.${selectedName ?? 'custom'}`)}
        >
          <ColourDot colour={colour} size={24} />
          <ExpandIcon isExpanded={isExpanded} />
        </RowContent>
      </Touchable>
      {isExpanded && (
        <View role="radiogroup" aria-label={t('editor.colour')} style={styles.palette}>
          {COLOUR_NAMES.map((name) => (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`editor.colours.${name}`)}
              aria-checked={name === selectedName}
              onPress={() => onChange(NAMED_COLOURS[name])}
              style={styles.swatch}
            >
              <ColourDot colour={NAMED_COLOURS[name]} size={40}>
                {name === selectedName && (
                  <Check size={22} strokeWidth={3} color={getZonePalette(colour).foreground} />
                )}
              </ColourDot>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.xs },
  swatch: { alignItems: 'center', justifyContent: 'center' },
});
