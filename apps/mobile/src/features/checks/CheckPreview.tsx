import type { ShopProfile } from '@shop/core/api/profile';
import { parseMarkup } from '@shop/core/messages/markup';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card, CardBlock } from '../../ui/Card.tsx';
import type { Choice } from '../../ui/FilterChips.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { ChatBubble } from '../chats/ChatBubble.tsx';
import { ShopAvatar } from '../profile/ShopAvatar.tsx';
import {
  buildCheckPreview,
  type PreviewExchange,
  type PreviewOutcome,
} from './buildCheckPreview.ts';
import type { CheckFormControl } from './useCheckForm.ts';

const OUTCOME_CHOICES: Choice<PreviewOutcome>[] = [
  { value: 'passed', label: 'Passes' },
  { value: 'failed', label: 'Fails' },
  { value: 'unclear', label: 'Unclear' },
];

function ShopBubble({ markup }: { markup: string }): ReactElement {
  return <ChatBubble side="start" variant="muted" {...parseMarkup(markup)} />;
}

function Exchange({ caption, answer, replies }: PreviewExchange): ReactElement {
  return (
    <>
      {caption !== undefined && (
        <Text variant="captionStrong" color="textSecondary" align="center" style={styles.caption}>
          {caption}
        </Text>
      )}
      <ChatBubble side="end" variant="accent" {...parseMarkup(answer)} />
      {replies.map((markup, index) => (
        <ShopBubble key={index} markup={markup} />
      ))}
    </>
  );
}

interface CheckPreviewProps {
  control: CheckFormControl;
  profile: ShopProfile;
}

export function CheckPreview({ control, profile }: CheckPreviewProps): ReactElement {
  const [type, message, providerUrl] = useWatch({
    control,
    name: ['type', 'message', 'providerUrl'],
  });
  const [outcome, setOutcome] = useState<PreviewOutcome>('passed');
  const wording = { type, message: message.trim(), providerUrl: providerUrl.trim() };
  const preview = buildCheckPreview(wording, profile);
  return (
    <Section title="What your customer sees">
      <View style={styles.outcomes}>
        <SegmentedControl choices={OUTCOME_CHOICES} value={outcome} onChange={setOutcome} />
      </View>
      <Card>
        <ListRow
          leading={<ShopAvatar size={30} />}
          title={profile.name || 'Your shop'}
          titleLineCount={1}
        />
        <CardBlock>
          <ShopBubble markup={preview.question} />
          {preview[outcome].map((exchange) => (
            <Exchange key={exchange.answer} {...exchange} />
          ))}
        </CardBlock>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  outcomes: { paddingBottom: spacing.sm },
  caption: { paddingTop: spacing.md },
});
