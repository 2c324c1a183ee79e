import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { useIsLargeText } from './layout.ts';
import { Text } from './Text.tsx';
import {
  DISABLED_OPACITY,
  PRESSED_OPACITY,
  radii,
  spacing,
  useColors,
  type ColorName,
} from './theme.ts';

const COLORS_BY_VARIANT = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'surfaceMuted', content: 'text' },
  destructive: { fill: 'critical', content: 'onCritical' },
  destructiveSecondary: { fill: 'criticalFill', content: 'critical' },
  heroPrimary: { fill: 'heroHighlight', content: 'hero' },
  heroSecondary: { fill: 'heroMuted', content: 'heroText' },
} as const satisfies Record<string, { fill: ColorName; content: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof COLORS_BY_VARIANT;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, content } = COLORS_BY_VARIANT[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors[fill] },
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        Icon && <Icon size={20} color={colors[content]} />
      )}
      <Text variant="button" color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

/** Lays out buttons side by side with equal widths, or in a column at large text sizes. */
export function ButtonRow({ children }: { children: ReactElement[] }): ReactElement {
  const isSideBySide = !useIsLargeText();
  return (
    <View style={[styles.group, isSideBySide && styles.row]}>
      {children.map((button, index) => (
        <View key={index} style={isSideBySide && styles.rowItem}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
  group: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  rowItem: { flex: 1 },
});
