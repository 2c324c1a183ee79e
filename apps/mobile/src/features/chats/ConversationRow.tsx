import type { Conversation } from '@shop/core/api/conversations';
import { isEqual } from 'es-toolkit/predicate';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pause from 'lucide-react-native/icons/pause';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Badge, type BadgeProps } from '../../ui/Badge.tsx';
import { SEPARATOR_WIDTH } from '../../ui/Card.tsx';
import { Monogram } from '../../ui/Monogram.tsx';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles, spacing } from '../../ui/theme.ts';
import { getCustomerName } from '../orders/orderLabels.ts';
import { ATTACHMENT_KINDS, AUTHOR_LABELS } from './messageLabels.ts';

const BADGES: (BadgeProps & { flagName: keyof Conversation })[] = [
  { flagName: 'isEscalated', label: 'Needs a reply', tone: 'info', icon: MessageCircle },
  {
    flagName: 'hasIdentityChanged',
    label: 'New safety number',
    tone: 'attention',
    icon: ShieldAlert,
  },
  {
    flagName: 'hasUndeliveredMessage',
    label: 'Not delivered',
    tone: 'critical',
    icon: CircleAlert,
  },
  { flagName: 'isAssistantPaused', label: 'Paused', tone: 'neutral', icon: Pause },
  { flagName: 'isBlocked', label: 'Blocked', tone: 'neutral', icon: Ban },
];

function formatPreview({ preview }: Conversation): string {
  if (!preview) return 'No messages';
  const attachmentLabels = preview.attachments.map(({ kind }) => ATTACHMENT_KINDS[kind].label);
  const text = preview.text || attachmentLabels.join(', ');
  const authorLabel = AUTHOR_LABELS[preview.author];
  return authorLabel ? `${authorLabel}: ${text}` : text;
}

interface ConversationRowProps {
  conversation: Conversation;
  timeText: string;
  isSelected: boolean;
  onPress: (customerId: string) => void;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  timeText,
  isSelected,
  onPress,
}: ConversationRowProps): ReactElement {
  const styles = useStyles();
  const name = getCustomerName(conversation);
  const badges = BADGES.filter(({ flagName }) => conversation[flagName]);
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={() => onPress(conversation.id)}
      style={({ pressed }) => [
        styles.row,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <View style={styles.monogram}>
        <Monogram name={name} />
      </View>
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text variant="bodyMedium" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {timeText}
          </Text>
        </View>
        <Text variant="secondary" color="textSecondary" numberOfLines={2}>
          {formatPreview(conversation)}
        </Text>
        {badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map(({ flagName, ...badge }) => (
              <Badge key={flagName} {...badge} />
            ))}
          </View>
        )}
      </View>
    </Pressable>
  );
}, isEqual);

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.lg },
  selected: { backgroundColor: colors.surfaceSelected },
  pressed: { backgroundColor: colors.surfaceMuted },
  monogram: { paddingVertical: spacing.md },
  body: {
    flex: 1,
    paddingVertical: 11,
    paddingRight: spacing.lg,
    borderTopWidth: SEPARATOR_WIDTH,
    borderTopColor: colors.separator,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 6 },
}));
