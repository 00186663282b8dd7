import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColours } from '../theme/ColourSchemeContext';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import type { IconComponent } from './IconComponent';

type StateMessageProps = {
  Icon: IconComponent;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
};

/** An empty or error state. */
export function StateMessage({ Icon, title, message, children }: StateMessageProps): ReactElement {
  const colours = useColours();
  return (
    <View style={styles.container}>
      <Icon size={40} strokeWidth={1.5} color={colours.accent} />
      <AppText role="heading" variant="headline" style={styles.text}>
        {title}
      </AppText>
      <AppText colour="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  text: { textAlign: 'center' },
});
