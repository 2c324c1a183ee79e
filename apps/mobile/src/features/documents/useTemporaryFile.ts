import { useEffect, useState } from 'react';
import type { QueryState } from '../../connection/SessionCache.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';

/** Runs `createFile`, whose identity must be stable, and deletes its cache file on unmount. */
export function useTemporaryFile<File extends { path: string }>(
  createFile: () => Promise<File>,
): QueryState<File> {
  const { fileStore } = usePlatformServices();
  const [state, setState] = useState<QueryState<File>>({ data: undefined, error: null });
  useEffect(() => {
    const outcome = createFile().then(
      (data): QueryState<File> => ({ data, error: null }),
      (error: Error) => ({ data: undefined, error }),
    );
    void outcome.then(setState);
    return () => void outcome.then(({ data }) => data && fileStore.deleteFile(data.path));
  }, [createFile, fileStore]);
  return state;
}
