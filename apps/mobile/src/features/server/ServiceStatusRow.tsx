import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, type BadgeProps } from '../../ui/Badge.tsx';
import { SEPARATOR_WIDTH } from '../../ui/Card.tsx';
import { CommandBlock } from '../../ui/CommandBlock.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { useIsLargeText } from '../../ui/layout.ts';
import { Text } from '../../ui/Text.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { createThemedStyles, spacing, type Tone } from '../../ui/theme.ts';

interface ServiceStatusRowProps {
  icon: LucideIcon;
  iconTone: Tone;
  title: string;
  badge: BadgeProps;
  /** What the state means and, for a problem, its remedy. */
  advice: string;
  /** The terminal command that applies the remedy. */
  command?: string;
  /** A version, model name or similar fact. */
  detail?: string;
  action?: { label: string; onPress: () => void };
}

/** A row of a `Card` with the state of one service that the shop server uses. */
export function ServiceStatusRow(props: ServiceStatusRowProps): ReactElement {
  const { icon, iconTone, title, badge, advice, command, detail, action } = props;
  const styles = useStyles();
  return (
    <View style={[styles.row, action && styles.rowWithAction]}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={iconTone} />
        <View style={[styles.titles, useIsLargeText() && styles.wideTitles]}>
          <Text variant="bodyMedium">{title}</Text>
          {detail ? (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          ) : null}
        </View>
        <Badge {...badge} />
      </View>
      <Text variant="secondary" color="textSecondary">
        {advice}
      </Text>
      {command && (
        <View style={styles.command}>
          <CommandBlock command={command} />
        </View>
      )}
      {action && (
        <View style={styles.action}>
          <TextButton {...action} variant="secondaryStrong" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { padding: spacing.lg, borderTopWidth: SEPARATOR_WIDTH, borderTopColor: colors.separator },
  rowWithAction: { paddingBottom: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    marginBottom: spacing.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
  // Leaves no room for the badge, which then moves to the next line.
  wideTitles: { flexBasis: '75%' },
  command: { marginTop: spacing.sm },
  action: { alignItems: 'flex-start', marginLeft: -spacing.xs },
}));
