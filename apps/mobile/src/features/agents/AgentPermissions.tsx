import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { SectionHeader } from '../../ui/Section.tsx';

export function AgentPermissions(): ReactElement {
  return (
    <>
      <SectionHeader title="What an agent can do" />
      <Card>
        <ListRow
          leading={<IconTile icon={Pencil} tone="success" />}
          title="Edits at once"
          subtitle="Product text, stock, profile, policies and documents"
        />
        <ListRow
          leading={<IconTile icon={ShieldCheck} tone="review" />}
          title="Asks you first"
          subtitle="Prices, payments, checks and who can order"
        />
        <ListRow
          leading={<IconTile icon={EyeOff} />}
          title="Never sees"
          subtitle="Chats, licences, IDs, your notes and payment keys"
        />
      </Card>
    </>
  );
}
