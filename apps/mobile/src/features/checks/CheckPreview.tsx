import type { ShopProfile } from '@shop/core/api/profile';
import { parseMarkup } from '@shop/core/messages/markup';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card, CardBlock } from '../../ui/Card.tsx';
import { ChatBubble } from '../../ui/ChatBubble.tsx';
import type { Choice } from '../../ui/FilterChips.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { ShopAvatar } from '../profile/ShopAvatar.tsx';
import { buildPreviewMessages, type PreviewOutcome } from './buildPreviewMessages.ts';
import type { CheckFormControl } from './useCheckForm.ts';

const OUTCOME_CHOICES: Choice<PreviewOutcome>[] = [
  { value: 'passed', label: 'If they pass' },
  { value: 'failed', label: 'If they don’t' },
];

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
  return (
    <Section title="What your customer sees">
      <Card>
        <ListRow
          leading={<ShopAvatar size={30} />}
          title={profile.name || 'Your shop'}
          titleLineCount={1}
        />
        <CardBlock>
          {buildPreviewMessages(wording, outcome, profile).map(({ sender, markup }, index) => (
            <ChatBubble
              key={index}
              side={sender === 'shop' ? 'start' : 'end'}
              variant={sender === 'shop' ? 'muted' : 'accent'}
              {...parseMarkup(markup)}
            />
          ))}
        </CardBlock>
        <CardBlock>
          <SegmentedControl choices={OUTCOME_CHOICES} value={outcome} onChange={setOutcome} />
        </CardBlock>
      </Card>
    </Section>
  );
}
