import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';

/** Explanatory text between cards. */
export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="caption" colour="textSecondary" style={styles.footnote}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.xs },
});
