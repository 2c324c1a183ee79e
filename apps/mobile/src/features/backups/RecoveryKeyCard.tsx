import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { ConfirmedActionButton } from '../../forms/ConfirmedActionButton.tsx';
import { Badge } from '../../ui/Badge.tsx';
import { Card, CardBlock } from '../../ui/Card.tsx';
import { CommandBlock } from '../../ui/CommandBlock.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { useConfirmRecoveryKeyStored } from './queries.ts';

function ConfirmStoredButton(): ReactElement {
  return (
    <ConfirmedActionButton
      label="I’ve stored the key"
      confirmation={{
        title: 'Is the key stored elsewhere?',
        message: 'If your computer is lost and the key with it, nobody can open your backups.',
        confirmLabel: 'Yes, it’s stored safely',
        dismissLabel: 'Not yet',
      }}
      mutation={useConfirmRecoveryKeyStored()}
    />
  );
}

export function RecoveryKeyCard({ isStored }: { isStored: boolean }): ReactElement {
  const tone = isStored ? 'success' : 'attention';
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={KeyRound} tone={tone} />}
        title="Recovery key"
        trailing={<Badge label={isStored ? 'Stored' : 'Not stored'} tone={tone} />}
      />
      <CardBlock>
        <Text variant="secondary" color="textSecondary">
          A backup opens only with this key. Show it on your shop’s computer, then keep it on paper
          or in a password manager.
        </Text>
        <CommandBlock command="npm run admin -- show-recovery-key" />
        {!isStored && <ConfirmStoredButton />}
      </CardBlock>
    </Card>
  );
}
