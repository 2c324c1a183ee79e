import type { ReactElement } from 'react';
import { getButtonState } from '../../connection/useMutation.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { StepLayout } from '../../ui/StepLayout.tsx';
import { StepList } from '../../ui/StepList.tsx';
import { Text } from '../../ui/Text.tsx';
import { useCopyText } from '../../ui/useCopyText.ts';
import { useOpenUrl } from '../../ui/useOpenUrl.ts';
import { useShopChatLink } from '../profile/useShopChatLink.ts';
import { useUnlinkAlertAccount } from './queries.ts';

const STEPS = [
  { title: 'Open a chat with your shop', subtitle: 'From your personal Signal account.' },
  { title: 'Send it the code', subtitle: 'Your shop replies when alerts are on.' },
];

export function LinkCodeStep({ code }: { code: string }): ReactElement {
  const copyText = useCopyText();
  const openUrl = useOpenUrl();
  const link = useShopChatLink();
  const cancellation = useUnlinkAlertAccount();

  function handleCopy(): void {
    copyText(code, 'Code copied');
    if (link) openUrl(link);
  }

  return (
    <StepLayout
      title="Send your shop this code"
      message="It works once, for 15 minutes."
      mainButton={{ label: link ? 'Copy and open Signal' : 'Copy code', onPress: handleCopy }}
    >
      <Card isPadded>
        <Text variant="largeTitle" color="accent" align="center" selectable>
          {code}
        </Text>
      </Card>
      <StepList steps={STEPS} />
      <Button
        label="Cancel set-up"
        variant="secondary"
        onPress={cancellation.run}
        {...getButtonState(cancellation)}
      />
    </StepLayout>
  );
}
