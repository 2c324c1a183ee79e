import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsLargeText, useIsShortWindow } from './layout.ts';
import { Text } from './Text.tsx';
import { radii, spacing, useColors, type Tone } from './theme.ts';

export interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** Fills the remaining space with an illustration, a sentence and its action. */
export function EmptyState({
  icon: Icon,
  tone = 'success',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const colors = useColors();
  const isCompact = useIsShortWindow();
  const columnStyle = [styles.column, useIsLargeText() && styles.wideColumn];
  const fill = { backgroundColor: colors[`${tone}Fill`] };
  return (
    <ScrollView
      contentContainerStyle={[styles.container, isCompact && styles.compactContainer]}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <View style={!isCompact && styles.illustration}>
        <View style={[StyleSheet.absoluteFill, styles.outerCircle, fill]} />
        <View style={[styles.innerCircle, isCompact && styles.compactCircle, fill]}>
          <Icon size={isCompact ? 32 : 44} strokeWidth={1.7} color={colors[tone]} />
        </View>
      </View>
      <View style={columnStyle}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children && <View style={columnStyle}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  compactContainer: { gap: spacing.lg, paddingVertical: spacing.md },
  illustration: { padding: 22 },
  outerCircle: { borderRadius: radii.full, opacity: 0.5 },
  innerCircle: { padding: 30, borderRadius: radii.full },
  compactCircle: { padding: spacing.lg },
  wideColumn: { maxWidth: 480 },
  column: { width: '100%', maxWidth: 320, gap: spacing.sm },
});
