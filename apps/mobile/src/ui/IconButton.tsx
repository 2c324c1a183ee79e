import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import {
  createThemedStyles,
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  radii,
  useColors,
} from './theme.ts';

const ICON_COLOR_BY_VARIANT = { surface: 'text', primary: 'onAccent', plain: 'accent' } as const;

export interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLOR_BY_VARIANT;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon size={variant === 'plain' ? 24 : 21} color={colors[ICON_COLOR_BY_VARIANT[variant]]} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  surface: { backgroundColor: colors.surface },
  primary: { backgroundColor: colors.accent },
  plain: { backgroundColor: 'transparent' },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
}));
