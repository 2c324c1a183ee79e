import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import { useEffect, useState, type ReactElement } from 'react';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import type { Registration } from './useRegistration.ts';

// Signal refuses a call sooner than this after a text message.
const NEXT_REQUEST_DELAY_MS = 60_000;

const CHANNEL_OPTIONS = [
  { channel: 'voice', title: 'Call me with the code', icon: Phone },
  { channel: 'sms', title: 'Send a new text', icon: MessageSquare },
] as const;

/** What the owner can do when no code has arrived. */
export function CodeOptions({ registration }: { registration: Registration }): ReactElement {
  const { request, codeRequest, changePhoneNumber } = registration;
  const [elapsedRequest, setElapsedRequest] = useState<Registration['request'] | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setElapsedRequest(request), NEXT_REQUEST_DELAY_MS);
    return () => clearTimeout(timer);
  }, [request]);
  const isTooEarly = elapsedRequest !== request;

  return (
    <Section title="No code?">
      <Card>
        {CHANNEL_OPTIONS.map(({ channel, title, icon }) => (
          <ListRow
            key={channel}
            leading={<IconTile icon={icon} />}
            title={title}
            isDisabled={isTooEarly || codeRequest.isPending || codeRequest.isDisabled}
            onPress={() => codeRequest.run({ ...request, channel })}
          />
        ))}
        <ListRow
          leading={<IconTile icon={Pencil} />}
          title="Change the number"
          onPress={changePhoneNumber}
        />
      </Card>
      {isTooEarly && <Footnote>You can ask for a call or a new text after a minute.</Footnote>}
    </Section>
  );
}
