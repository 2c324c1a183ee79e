import { useState, type ReactElement } from 'react';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { Button } from '../../ui/Button.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { useAsyncAction } from '../../ui/useAsyncAction.ts';
import { usePairing } from './usePairing.ts';

function PasteCodeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { clipboard, system } = usePlatformServices();
  const pairing = usePairing();
  const [text, setText] = useState('');
  const handleSubmit = (): void => pairing.run(text);
  const paste = useAsyncAction(async () => {
    const clipboardText = await clipboard.readText();
    setText(clipboardText);
    pairing.run(clipboardText);
  });
  return (
    <Sheet
      title="Paste the pairing code"
      message="It’s the line of text under the QR on your computer."
      onClose={onClose}
      footer={
        <>
          <Button label="Connect" onPress={handleSubmit} isBusy={pairing.isPending} />
          <Button label="Paste from clipboard" variant="secondary" onPress={paste.run} />
        </>
      }
    >
      <TextField
        label="Pairing code"
        value={text}
        onChangeText={setText}
        error={pairing.failure?.message}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={handleSubmit}
      />
      {pairing.failure?.remedy === 'openSettings' && (
        <TextButton label="Open Settings" onPress={() => void system.openAppSettings()} />
      )}
    </Sheet>
  );
}

export function PasteCodeButton(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button label="Paste code" variant="secondary" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <PasteCodeSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
