import { useState, type ReactElement } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import { formatCount } from '../../../format/numbers.ts';
import { DiscardGuard } from '../../../forms/DiscardGuard.tsx';
import { usePlatformServices } from '../../../platform/usePlatformServices.ts';
import { Button } from '../../../ui/Button.tsx';
import { Card } from '../../../ui/Card.tsx';
import { Screen, ScreenFooter, ScrollContent } from '../../../ui/Screen.tsx';
import { ScreenHeader } from '../../../ui/ScreenHeader.tsx';
import { Footnote } from '../../../ui/Section.tsx';
import { TextButton } from '../../../ui/TextButton.tsx';
import { TextField } from '../../../ui/TextField.tsx';
import {
  completeTrailingWord,
  describeTypingError,
  parsePhrase,
  splitPhraseWords,
  suggestWords,
} from '../keys/phrases.ts';
import { useSavePhrase } from './useSavePhrase.ts';
import { useScreenCaptureBlock } from './useScreenCaptureBlock.ts';
import { WordChoices } from './WordChoices.tsx';

/** Keeps the words out of the keyboard's dictionary and of autofill. */
const SECRET_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  importantForAutofill: 'no',
  keyboardType: Platform.select({ android: 'visible-password', default: 'ascii-capable' }),
} satisfies TextInputProps;

export function RestoreWalletScreen(): ReactElement {
  const { clipboard } = usePlatformServices();
  useScreenCaptureBlock();
  const savePhrase = useSavePhrase('Your wallet is restored');
  const [text, setText] = useState('');
  const [submitError, setSubmitError] = useState<string>();
  const wordCount = splitPhraseWords(text).length;
  const parsedPhrase = parsePhrase(text);
  const suggestions = parsedPhrase.isValid ? [] : suggestWords(text);

  function handleChangeText(newText: string): void {
    const isPaste = splitPhraseWords(newText).length > wordCount + 1;
    if (isPaste) clipboard.writeText('');
    setText(newText);
    setSubmitError(undefined);
  }

  async function handlePaste(): Promise<void> {
    handleChangeText(await clipboard.readText());
    clipboard.writeText('');
  }

  function handleSubmit(): void {
    if (parsedPhrase.isValid) savePhrase.run(parsedPhrase.phrase);
    else setSubmitError(parsedPhrase.message);
  }

  return (
    <Screen width="form">
      <ScreenHeader title="Restore a wallet">
        {text === '' && <TextButton label="Paste" onPress={() => void handlePaste()} />}
      </ScreenHeader>
      <ScrollContent>
        <Card isPadded>
          <TextField
            {...SECRET_INPUT_PROPS}
            label="Recovery phrase"
            value={text}
            onChangeText={handleChangeText}
            hint={
              wordCount === 0 ? 'Your 12 or 24 words, in order' : formatCount(wordCount, 'word')
            }
            error={submitError ?? describeTypingError(text)}
            // With text in the field, the menu would offer Copy, Share and Look Up.
            contextMenuHidden={text !== ''}
            multiline
            autoFocus
          />
        </Card>
        <Footnote>
          The words stay in this device’s secure storage, behind your screen lock. If you paste
          them, we clear your clipboard.
        </Footnote>
      </ScrollContent>
      <ScreenFooter>
        {suggestions.length > 0 && (
          <WordChoices
            label="Suggestion"
            words={suggestions}
            onSelect={(word) => handleChangeText(completeTrailingWord(text, word))}
          />
        )}
        <Button label="Restore wallet" onPress={handleSubmit} isBusy={savePhrase.isPending} />
      </ScreenFooter>
      <DiscardGuard isActive={wordCount > 0} />
    </Screen>
  );
}
