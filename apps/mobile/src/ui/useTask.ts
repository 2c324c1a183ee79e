import { useEffect, useState } from 'react';

/** The task is working on the item at `index`, of `count` items. */
export interface TaskProgress {
  index: number;
  count: number;
}

export interface TaskOptions {
  /** Aborts when the result is no longer needed. */
  signal: AbortSignal;
  onProgress: (progress: TaskProgress) => void;
}

type TaskState<Result> =
  | { status: 'running'; progress?: TaskProgress }
  | { status: 'failed'; error: unknown }
  | { status: 'succeeded'; result: Result };

export type Task<Result> = TaskState<Result> & { restart: () => void };

/** Calls `performTask` on mount, when its identity changes and on `restart`. Only the last call counts. */
export function useTask<Result>(
  performTask: (options: TaskOptions) => Promise<Result>,
): Task<Result> {
  const [state, setState] = useState<TaskState<Result>>({ status: 'running' });
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    function updateState(nextState: TaskState<Result>): void {
      if (!controller.signal.aborted) setState(nextState);
    }
    updateState({ status: 'running' });
    performTask({
      signal: controller.signal,
      onProgress: (progress) => updateState({ status: 'running', progress }),
    }).then(
      (result) => updateState({ status: 'succeeded', result }),
      (error: unknown) => updateState({ status: 'failed', error }),
    );
    return () => controller.abort();
  }, [performTask, restartCount]);

  return { ...state, restart: () => setRestartCount((count) => count + 1) };
}
