import type { ReactElement } from 'react';
import { useRefreshQueries } from '../../connection/sessionContext.ts';
import { ScrollContent } from '../../ui/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { StepList } from '../../ui/StepList.tsx';
import { EnterAddressButton } from '../server-address/EnterAddressButton.tsx';

const STEPS = [
  { title: 'Check your computer', subtitle: 'It must be awake, with the shop server running.' },
  { title: 'Join the same Wi-Fi', subtitle: 'Away from home, turn on your VPN.' },
  {
    title: 'Check the address',
    subtitle: 'It may have changed. The shop server shows the current one when it starts.',
  },
];

/** Replaces the services' states while the server is unreachable, since cached ones would mislead. */
export function ConnectionTroubleshooting(): ReactElement {
  const refreshQueries = useRefreshQueries();
  return (
    <ScrollContent onRefresh={refreshQueries}>
      <Section title="What to try">
        <StepList steps={STEPS} />
      </Section>
      <EnterAddressButton label="Enter another address" variant="secondary" />
    </ScrollContent>
  );
}
