import type { ReactElement } from 'react';
import { Card } from '../../../ui/Card.tsx';
import { Screen, ScrollContent } from '../../../ui/Screen.tsx';
import { ScreenHeader } from '../../../ui/ScreenHeader.tsx';
import { Footnote } from '../../../ui/Section.tsx';
import { LabelledAddress } from '../LabelledAddress.tsx';
import { useWallet } from '../state/walletContext.ts';
import { RemoveWalletButton } from './RemoveWalletButton.tsx';
import { RpcUrlRow } from './RpcUrlRow.tsx';

export function WalletSettingsScreen(): ReactElement {
  return (
    <Screen width="form">
      <ScreenHeader title="Wallet settings" />
      <ScrollContent>
        <Card>
          <LabelledAddress label="Your address on Base" address={useWallet().address} />
        </Card>
        <Card>
          <RpcUrlRow />
        </Card>
        <Footnote>
          Balances and activity come from the provider. It sees your wallet’s addresses and your
          internet address, but never your recovery phrase.
        </Footnote>
        <RemoveWalletButton />
      </ScrollContent>
    </Screen>
  );
}
