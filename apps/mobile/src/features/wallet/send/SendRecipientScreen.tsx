import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { usePlatformServices } from '../../../platform/usePlatformServices.ts';
import { Button, ButtonRow } from '../../../ui/Button.tsx';
import { Card } from '../../../ui/Card.tsx';
import { Screen, ScreenFooter, ScrollContent } from '../../../ui/Screen.tsx';
import { ScreenHeader } from '../../../ui/ScreenHeader.tsx';
import { TextField } from '../../../ui/TextField.tsx';
import type { WalletScreenProps } from '../routes.ts';
import { RecentRecipients } from './RecentRecipients.tsx';
import { useRecipientInput } from './useRecipientInput.ts';

export function SendRecipientScreen({
  navigation,
}: WalletScreenProps<'SendRecipient'>): ReactElement {
  const { clipboard } = usePlatformServices();
  const [text, setText] = useState('');
  const { errorMessage, clearError, submitText } = useRecipientInput((params) =>
    navigation.navigate('SendAmount', params),
  );

  function handleChangeText(newText: string): void {
    setText(newText);
    clearError();
  }

  async function handlePaste(): Promise<void> {
    const pastedText = await clipboard.readText();
    setText(pastedText);
    submitText(pastedText);
  }

  return (
    <Screen width="form">
      <ScreenHeader title="Send" />
      <ScrollContent>
        <Card isPadded>
          <TextField
            label="Recipient’s address on Base"
            placeholder="0x…"
            value={text}
            onChangeText={handleChangeText}
            error={errorMessage}
            autoCapitalize="none"
            autoCorrect={false}
            multiline
            enterKeyHint="next"
            submitBehavior="blurAndSubmit"
            onSubmitEditing={() => submitText(text)}
          />
          <ButtonRow>
            <Button
              label="Paste"
              icon={ClipboardPaste}
              variant="secondary"
              onPress={() => void handlePaste()}
            />
            <Button
              label="Scan"
              icon={ScanLine}
              variant="secondary"
              onPress={() => navigation.navigate('SendScanner')}
            />
          </ButtonRow>
        </Card>
        <RecentRecipients onSelect={submitText} />
      </ScrollContent>
      <ScreenFooter>
        <Button label="Continue" onPress={() => submitText(text)} isDisabled={text === ''} />
      </ScreenFooter>
    </Screen>
  );
}
