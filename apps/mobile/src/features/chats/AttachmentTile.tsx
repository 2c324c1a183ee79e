import type { MessageAttachment } from '@shop/core/api/conversations';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles, radii, spacing, useColors } from '../../ui/theme.ts';
import { ATTACHMENT_KINDS } from './messageLabels.ts';

export function AttachmentTile({ kind, fileName }: MessageAttachment): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { label, icon: Icon } = ATTACHMENT_KINDS[kind];
  return (
    <View accessible style={styles.tile}>
      <Icon size={22} color={colors.accent} />
      <View style={styles.texts}>
        <Text variant="secondaryStrong">{fileName ?? label}</Text>
        {fileName === null && (
          <Text variant="caption" color="textSecondary">
            The shop doesn’t keep attachments.
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.xs,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  texts: { flexShrink: 1 },
}));
