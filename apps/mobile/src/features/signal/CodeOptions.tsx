import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import type { Registration } from './useRegistration.ts';

const CHANNEL_OPTIONS = [
  { channel: 'voice', title: 'Call me with the code', icon: Phone },
  { channel: 'sms', title: 'Send a new text', icon: MessageSquare },
] as const;

/** What the owner can do when no code has arrived. */
export function CodeOptions({ registration }: { registration: Registration }): ReactElement {
  const { request, codeRequest, changePhoneNumber } = registration;
  return (
    <>
      <Section title="No code?">
        <Card>
          {CHANNEL_OPTIONS.map(({ channel, title, icon }) => (
            <ListRow
              key={channel}
              leading={<IconTile icon={icon} />}
              title={title}
              isDisabled={codeRequest.isPending || codeRequest.isDisabled}
              onPress={() => codeRequest.run({ ...request, channel })}
            />
          ))}
          <ListRow
            leading={<IconTile icon={Pencil} />}
            title="Change the number"
            onPress={changePhoneNumber}
          />
        </Card>
      </Section>
      <Footnote>Signal allows a call one minute after the text.</Footnote>
    </>
  );
}
