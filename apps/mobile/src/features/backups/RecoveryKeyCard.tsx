import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { getButtonState } from '../../connection/useMutation.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card, CardBlock } from '../../ui/Card.tsx';
import { CommandBlock } from '../../ui/CommandBlock.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { useConfirmRecoveryKeyStored } from './queries.ts';

function ConfirmStoredButton(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmation = useConfirmRecoveryKeyStored();
  return (
    <>
      <Button
        label="I’ve stored the key"
        isDisabled={confirmation.isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Is the key off your computer?"
          message="If your computer is lost and the key with it, nobody can open your backups."
          confirmButton={{
            label: 'Yes, it’s stored safely',
            onPress: confirmation.run,
            ...getButtonState(confirmation),
          }}
          dismissLabel="Not yet"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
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
