import { useRef, useState } from 'react';

export interface AsyncAction<Input> {
  /** Does nothing while an earlier call is pending, so a double tap acts once. */
  run: (input: Input) => void;
  isPending: boolean;
}

export function useAsyncAction<Input = void>(
  performAction: (input: Input) => Promise<unknown>,
  onError?: (error: unknown) => void,
): AsyncAction<Input> {
  const [isPending, setIsPending] = useState(false);
  // State updates are asynchronous, so two taps in one frame would both see `isPending` as false.
  const isRunning = useRef(false);

  function runAction(input: Input): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    void performAction(input)
      .catch(onError)
      .finally(() => {
        isRunning.current = false;
        setIsPending(false);
      });
  }

  return { run: runAction, isPending };
}
