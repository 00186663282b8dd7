import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_DEBOUNCE_MS } from '../domain/run/createRunEvent';

type DoubleTapGuardProps = { contentKey: string; children: ReactNode };

/**
 * Ignores touches briefly after mounting and after each change of `contentKey`. The second tap of
 * a double tap would otherwise press whichever button has appeared under the finger.
 */
export function DoubleTapGuard({ contentKey, children }: DoubleTapGuardProps): ReactElement {
  const [enabledKey, setEnabledKey] = useState<string | null>(null);
  useEffect(() => {
    const timeout = setTimeout(() => setEnabledKey(contentKey), DOUBLE_TAP_DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [contentKey]);

  const isBlocked = enabledKey !== contentKey;
  // Flattening this view at each change would re-parent its native children.
  return (
    <View collapsable={false} style={[styles.content, isBlocked && styles.blocked]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  blocked: { pointerEvents: 'none' },
});
