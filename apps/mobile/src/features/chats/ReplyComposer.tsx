import { replySchema, type Conversation } from '@shop/core/api/conversations';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { DiscardGuard } from '../../forms/DiscardGuard.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { ScreenFooter } from '../../ui/Screen.tsx';
import { MAX_FONT_SCALE } from '../../ui/Text.tsx';
import { FieldError } from '../../ui/TextField.tsx';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  typography,
  useColors,
} from '../../ui/theme.ts';
import { AssistantStatus } from './AssistantStatus.tsx';
import { useSendReply } from './useSendReply.ts';

const DISCARD_PROMPT = {
  title: 'Discard your reply?',
  message: 'It hasn’t been sent.',
  confirmLabel: 'Discard reply',
  dismissLabel: 'Keep writing',
};

interface ReplyComposerProps {
  conversation: Conversation;
  /** Hides the assistant's status. */
  isCompact: boolean;
  onSent: () => void;
}

export function ReplyComposer({
  conversation,
  isCompact,
  onSent,
}: ReplyComposerProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [draft, setDraft] = useState('');
  const reply = useSendReply(conversation.id, (sentText) => {
    // Keeps what was typed during the request.
    setDraft((text) => (text.startsWith(sentText) ? text.slice(sentText.length) : text));
    onSent();
  });
  const hasDraft = draft.trim() !== '';
  const errorMessage = replySchema.shape.text.safeParse(draft).error?.issues[0]?.message;

  return (
    <ScreenFooter>
      {!isCompact && !conversation.isBlocked && <AssistantStatus conversation={conversation} />}
      {hasDraft && errorMessage !== undefined && <FieldError message={errorMessage} />}
      <View style={styles.inputRow}>
        <TextInput
          aria-label="Your reply"
          placeholder="Write a reply"
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          multiline
          value={draft}
          onChangeText={setDraft}
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant="primary"
          isDisabled={errorMessage !== undefined || reply.isPending || reply.isDisabled}
          onPress={() => reply.run(draft)}
        />
      </View>
      <DiscardGuard isActive={hasDraft} prompt={DISCARD_PROMPT} />
    </ScreenFooter>
  );
}

const useStyles = createThemedStyles((colors) => ({
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    borderRadius: radii.hero,
    backgroundColor: colors.surfaceMuted,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
