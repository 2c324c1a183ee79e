import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsOnSurfaceContext } from './Card.tsx';
import { MAX_CONTENT_WIDTH, useWindowLayout, useWindowLayoutLock } from './layout.ts';
import { SheetHandle } from './SheetHandle.tsx';
import { SheetScrollView } from './SheetScrollView.tsx';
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

/** A bottom sheet, or a centred dialog on a tablet. It is open for as long as it is rendered. */
export function Sheet({ title, message, onClose, children, footer }: SheetProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const isDialog = useWindowLayout().isSplit;
  const entranceOffset = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isDialog ? 24 : 240, 0],
  });
  const [dragOffset] = useState(() => new Animated.Value(0));
  useWindowLayoutLock();

  // `KeyboardAvoidingView` ignores a keyboard that opened before it was mounted.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  // A gesture that is meant to hide the keyboard must not discard the typed text.
  function handleDismiss(): void {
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
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, isDialog && styles.centred, { paddingTop: top + spacing.lg }]}
      >
        <Pressable
          role="button"
          aria-label="Close"
          onPress={handleDismiss}
          // Without it, VoiceOver taps the centre of this area, which the sheet can cover.
          onAccessibilityTap={handleDismiss}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          testID="sheet"
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isDialog ? styles.dialog : { paddingBottom: Math.max(bottom, spacing.lg) },
            { transform: [{ translateY: entranceOffset }, { translateY: dragOffset }] },
          ]}
        >
          {!isDialog && (
            <SheetHandle
              onDrag={(distance) => dragOffset.setValue(distance)}
              onDismiss={handleDismiss}
            />
          )}
          <SheetScrollView>
            <View style={styles.heading}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {message !== undefined && <Text color="textSecondary">{message}</Text>}
            </View>
            <IsOnSurfaceContext value>{children}</IsOnSurfaceContext>
          </SheetScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost position={{ top: top + spacing.sm }} />
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH.form,
    alignSelf: 'center',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.surface,
  },
  dialog: {
    maxWidth: 480,
    maxHeight: 760,
    marginBottom: spacing.xl,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
    borderRadius: radii.hero,
  },
  heading: { gap: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
