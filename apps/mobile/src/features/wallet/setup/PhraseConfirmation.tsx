import { sampleSize, shuffle, uniq, without } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { Card, CardBlock } from '../../../ui/Card.tsx';
import { StepLayout } from '../../../ui/StepLayout.tsx';
import { Text } from '../../../ui/Text.tsx';
import { FieldError } from '../../../ui/TextField.tsx';
import { WordChoices } from './WordChoices.tsx';

const QUESTION_COUNT = 3;
const WRONG_CHOICE_COUNT = 2;
const MISMATCH_MESSAGE = 'A word didn’t match. Go back to check your copy, or try these three.';

interface Question {
  wordIndex: number;
  choices: string[];
  answer?: string;
}

interface PhraseConfirmationProps {
  words: string[];
  isSaving: boolean;
  onConfirm: () => void;
}

/** The wrong choices come from the same phrase, so recognising a word is not enough. */
function createQuestions(words: string[]): Question[] {
  return sampleSize([...words.entries()], QUESTION_COUNT)
    .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
    .map(([wordIndex, word]) => ({
      wordIndex,
      choices: shuffle([word, ...sampleSize(without(uniq(words), word), WRONG_CHOICE_COUNT)]),
    }));
}

export function PhraseConfirmation({
  words,
  isSaving,
  onConfirm,
}: PhraseConfirmationProps): ReactElement {
  const [questions, setQuestions] = useState(() => createQuestions(words));
  const [hasFailed, setHasFailed] = useState(false);

  function handleSelect(wordIndex: number, answer: string): void {
    setHasFailed(false);
    setQuestions(
      questions.map((question) =>
        question.wordIndex === wordIndex ? { ...question, answer } : question,
      ),
    );
  }

  function handleSubmit(): void {
    if (questions.every(({ wordIndex, answer }) => answer === words[wordIndex])) return onConfirm();
    // New questions, so that trying each choice in turn does not pass.
    setQuestions(createQuestions(words));
    setHasFailed(true);
  }

  return (
    <StepLayout
      title="Check your copy"
      message="Choose these three words from what you wrote down."
      error={hasFailed && <FieldError message={MISMATCH_MESSAGE} />}
      mainButton={{
        label: 'Create wallet',
        onPress: handleSubmit,
        isBusy: isSaving,
        isDisabled: questions.some(({ answer }) => answer === undefined),
      }}
    >
      <Card>
        {questions.map(({ wordIndex, choices, answer }) => (
          <CardBlock key={wordIndex}>
            <Text variant="secondaryStrong">{`Word ${wordIndex + 1}`}</Text>
            <WordChoices
              label={`Word ${wordIndex + 1}`}
              words={choices}
              selectedWord={answer}
              onSelect={(word) => handleSelect(wordIndex, word)}
            />
          </CardBlock>
        ))}
      </Card>
    </StepLayout>
  );
}
