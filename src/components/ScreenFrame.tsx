import { useHeaderHeight } from '@react-navigation/elements';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/metrics';
import { SaveFailureBanner } from './SaveFailureBanner';

/** Below this window height, divided by the font scale, the footer scrolls with the content. */
const MIN_PINNED_FOOTER_HEIGHT = 350;

type ScreenFrameProps = {
  footer: ReactNode;
  renderScrollView: (scrollProps: ScrollViewProps, inlineFooter: ReactNode) => ReactElement;
};

/** The insets, keyboard handling, width limit and footer that `Screen` and `ListScreen` share. */
export function ScreenFrame({ footer, renderScrollView }: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  const isFocused = useIsFocused();
  const { height, fontScale } = useWindowDimensions();
  const isFooterPinned = Boolean(footer) && height / fontScale >= MIN_PINNED_FOOTER_HEIGHT;
  const bottomPadding = { paddingBottom: insets.bottom + SPACING.lg };
  const scrollProps: ScrollViewProps = {
    automaticallyAdjustKeyboardInsets: true,
    keyboardDismissMode: 'interactive',
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.column, styles.content, !isFooterPinned && bottomPadding],
  };
  const inlineFooter = footer && !isFooterPinned && <View style={styles.footer}>{footer}</View>;

  // iOS insets the scroll view by itself. An edge-to-edge Android window is not resized.
  return (
    <View style={[styles.frame, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        keyboardVerticalOffset={headerHeight}
        style={styles.frame}
      >
        <View style={styles.column}>{isFocused && <SaveFailureBanner />}</View>
        {renderScrollView(scrollProps, inlineFooter)}
      </KeyboardAvoidingView>
      {isFooterPinned && (
        <View style={styles.pinnedFooter}>
          <View style={[styles.column, styles.footer, bottomPadding]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  frame: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm },
  pinnedFooter: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colours.separator },
}));
