import { useEffect, useState } from 'react';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';

export interface CapturedPages {
  /** Cache paths of JPEG files, in page order. */
  paths: string[];
  addPage: (path: string) => void;
  removePage: (path: string) => void;
}

/** The pages of one scan. Their files are deleted when the calling component unmounts. */
export function useCapturedPages(): CapturedPages {
  const { fileStore } = usePlatformServices();
  const [paths, setPaths] = useState<string[]>([]);
  const [createdPaths] = useState(() => new Set<string>());
  useEffect(
    () => () => createdPaths.forEach((path) => void fileStore.deleteFile(path)),
    [createdPaths, fileStore],
  );
  return {
    paths,
    addPage(path) {
      createdPaths.add(path);
      setPaths((currentPaths) => [...currentPaths, path]);
    },
    removePage(path) {
      setPaths((currentPaths) => currentPaths.filter((currentPath) => currentPath !== path));
    },
  };
}
