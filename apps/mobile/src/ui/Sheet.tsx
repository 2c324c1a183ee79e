import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsOnSurfaceContext } from './Card.tsx';
import { MAX_CONTENT_WIDTH, useWindowLayoutLock } from './layout.ts';
import { Text } from './Text.tsx';
import { createThemedStyles, radii, spacing } from './theme.ts';
import { ToastHost } from './toast/ToastHost.tsx';
import { useEntranceProgress } from './useEntranceProgress.ts';

export interface SheetProps {
  title: string;
  message?: string;
  onClose: () => void;
  /** Content that scrolls when the keyboard leaves too little room. */
  children?: ReactNode;
  /** Buttons, which stay visible above the keyboard. */
  footer?: ReactNode;
}

/** A bottom sheet. It is open for as long as it is rendered. */
export function Sheet({ title, message, onClose, children, footer }: SheetProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [240, 0] });
  useWindowLayoutLock();

  // `KeyboardAvoidingView` ignores a keyboard that opened before it was mounted.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  // A tap that is meant to hide the keyboard must not discard the typed text.
  function handleOutsidePress(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity: progress }]} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={handleOutsidePress}
          style={[styles.dismissArea, { minHeight: top + spacing.lg }]}
        />
        <Animated.View
          testID="sheet"
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { paddingBottom: Math.max(bottom, spacing.lg), transform: [{ translateY }] },
          ]}
        >
          <View style={styles.handle} />
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
          >
            <View style={styles.heading}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {message !== undefined && <Text color="textSecondary">{message}</Text>}
            </View>
            <IsOnSurfaceContext value>{children}</IsOnSurfaceContext>
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost position={{ top: top + spacing.sm }} />
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1 },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH.form,
    alignSelf: 'center',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 38,
    height: 5,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.separator,
  },
  content: { gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.sm },
  heading: { gap: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
