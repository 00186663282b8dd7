import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RunText } from './RunText';

/** Shrinks instead of wrapping, because a second line would move the countdown. */
export function StatusText({ children }: { children: string }): ReactElement {
  return (
    <RunText
      size="small"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.15}
      style={styles.text}
    >
      {children}
    </RunText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
