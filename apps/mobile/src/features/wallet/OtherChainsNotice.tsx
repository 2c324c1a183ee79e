import type { ReactElement } from 'react';
import { Notice } from '../../ui/Notice.tsx';

export function OtherChainsNotice(): ReactElement {
  return (
    <Notice
      tone="attention"
      title="This app collects takings only on Base"
      message="On other networks each payment stays at its order’s address. To move it, send that address a little of the network’s own coin for the fee. Then open it in another wallet app, with your recovery phrase and the derivation path from Funded addresses."
    />
  );
}
