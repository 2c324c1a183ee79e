import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { IconTile } from '../../ui/IconTile.tsx';
import { useIsLargeText } from '../../ui/layout.ts';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles, radii, spacing, type Tone } from '../../ui/theme.ts';

export interface PendingAction {
  count: number;
  label: string;
  pluralLabel?: string;
  icon: LucideIcon;
  tone: Tone;
  onPress: () => void;
}

export function PendingActionTile({
  count,
  label,
  pluralLabel = label,
  icon,
  tone,
  onPress,
}: PendingAction): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const caption = count === 1 ? label : pluralLabel;
  return (
    <Pressable
      role="button"
      aria-label={`${count} ${caption}`}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        isLargeText && styles.fullWidth,
        pressed && styles.pressed,
      ]}
    >
      <View style={styles.icon}>
        <IconTile icon={icon} tone={tone} />
      </View>
      <View style={styles.texts}>
        <Text variant="title">{count.toLocaleString('en')}</Text>
        <Text variant="secondary" color="textSecondary" style={styles.caption}>
          {caption}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    gap: 10,
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  fullWidth: { flexBasis: '100%' },
  pressed: { backgroundColor: colors.surfaceMuted },
  icon: { paddingTop: 7 },
  caption: { letterSpacing: -0.3 },
  texts: { flex: 1 },
}));
