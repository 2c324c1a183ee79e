import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useId, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnapshot } from 'valtio';
import { Text } from '../Text.tsx';
import { createThemedStyles, HEADER_HEIGHT, radii, spacing, useColors } from '../theme.ts';
import { useEntranceProgress } from '../useEntranceProgress.ts';
import { useToastStore, type Toast } from './toastStore.ts';

const DURATION_MS_BY_KIND = { success: 2_500, error: 6_000 };

// Below the header, the toast hides no button, and neither the keyboard nor a sheet covers it.
function ToastView({ kind, message }: Toast): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const top = Math.max(useSafeAreaInsets().top, spacing.sm) + HEADER_HEIGHT;
  const Icon = kind === 'success' ? CircleCheck : CircleAlert;
  const contentColor = kind === 'success' ? 'background' : 'onCritical';
  return (
    <Animated.View style={[styles.container, { top, opacity: useEntranceProgress() }]}>
      <View style={[styles.toast, styles[kind]]}>
        <View>
          <Icon size={20} color={colors[contentColor]} />
        </View>
        <Text variant="secondaryStrong" color={contentColor} style={styles.message}>
          {message}
        </Text>
      </View>
    </Animated.View>
  );
}

export function ToastHost(): ReactElement | null {
  const store = useToastStore();
  const hostId = useId();
  const { toast, hostIds } = useSnapshot(store);

  useEffect(() => {
    store.hostIds.push(hostId);
    return () => {
      store.hostIds = store.hostIds.filter((id) => id !== hostId);
    };
  }, [store, hostId]);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => {
      store.toast = null;
    }, DURATION_MS_BY_KIND[toast.kind]);
    return () => clearTimeout(timer);
  }, [store, toast, toast?.message]);

  return toast && hostIds.at(-1) === hostId ? <ToastView {...toast} /> : null;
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
