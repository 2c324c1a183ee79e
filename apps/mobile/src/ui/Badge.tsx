import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';
import { radii, spacing, useColors, type Tone } from './theme.ts';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon: Icon }: BadgeProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Fill`] }]}>
      {Icon && <Icon size={13} strokeWidth={2.4} color={colors[tone]} />}
      <Text variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
