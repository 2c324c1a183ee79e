import { usePreventRemove } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../ui/Button.tsx';
import { Notice } from '../../../ui/Notice.tsx';
import { Screen, ScrollContent } from '../../../ui/Screen.tsx';
import { ScreenHeader } from '../../../ui/ScreenHeader.tsx';
import { StepIntroduction } from '../../../ui/StepIntroduction.tsx';
import { generatePhraseWords } from '../keys/phrases.ts';
import { PhraseConfirmation } from './PhraseConfirmation.tsx';
import { PhraseGrid } from './PhraseGrid.tsx';
import { useSavePhrase } from './useSavePhrase.ts';
import { useScreenCaptureBlock } from './useScreenCaptureBlock.ts';

/** Both steps share one screen, so the words stay in its state and out of navigation params. */
export function CreateWalletScreen(): ReactElement {
  const [words] = useState(generatePhraseWords);
  const [isConfirming, setIsConfirming] = useState(false);
  useScreenCaptureBlock();
  const savePhrase = useSavePhrase('Your wallet is ready');
  usePreventRemove(isConfirming, () => setIsConfirming(false));

  return (
    <Screen width="form">
      <ScreenHeader title={isConfirming ? 'Step 2 of 2' : 'Step 1 of 2'} />
      {isConfirming ? (
        <PhraseConfirmation
          words={words}
          isSaving={savePhrase.isPending}
          onConfirm={() => savePhrase.run(words.join(' '))}
        />
      ) : (
        <ScrollContent>
          <StepIntroduction
            title="Write down these 12 words"
            message="They’re your recovery phrase: the only way to your money if you lose this device. You won’t see them again."
          />
          <Notice
            tone="attention"
            icon={EyeOff}
            message="Anyone with these words can take your money. Keep them secret, on paper."
          />
          <PhraseGrid words={words} />
          {/* Not in a footer, where a small screen would offer it while the last words are hidden. */}
          <Button label="I’ve written them down" onPress={() => setIsConfirming(true)} />
        </ScrollContent>
      )}
    </Screen>
  );
}
