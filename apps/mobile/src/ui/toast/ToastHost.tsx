import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useId, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { Text } from '../Text.tsx';
import { createThemedStyles, radii, spacing, useColors } from '../theme.ts';
import { useEntranceProgress } from '../useEntranceProgress.ts';
import { useToastStore, type Toast } from './toastStore.ts';

interface ToastHostProps {
  /** The toast's distance from an edge of the host's parent. */
  position: { top: number } | { bottom: number };
}

function ToastView({ kind, message, position }: Toast & ToastHostProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const Icon = kind === 'success' ? CircleCheck : CircleAlert;
  const contentColor = kind === 'success' ? 'background' : 'onCritical';
  return (
    <Animated.View
      testID="toast"
      style={[styles.container, position, { opacity: useEntranceProgress() }]}
    >
      <View style={[styles.toast, styles[kind]]}>
        <View>
          <Icon size={20} color={colors[contentColor]} />
        </View>
        <Text
          variant="secondaryStrong"
          color={contentColor}
          maxFontSizeMultiplier={1.4}
          style={styles.message}
        >
          {message}
        </Text>
      </View>
    </Animated.View>
  );
}

/** Draws the current toast. Each focused `Screen` and each `Sheet` has a host. */
export function ToastHost({ position }: ToastHostProps): ReactElement | null {
  const store = useToastStore();
  const hostId = useId();
  const { toast, hostIds } = useSnapshot(store);

  useEffect(() => {
    store.hostIds.push(hostId);
    return () => {
      store.hostIds = store.hostIds.filter((id) => id !== hostId);
    };
  }, [store, hostId]);

  return toast && hostIds.at(-1) === hostId ? <ToastView {...toast} position={position} /> : null;
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.hero,
  },
  success: { backgroundColor: colors.text },
  error: { backgroundColor: colors.critical },
  message: { flexShrink: 1 },
}));
