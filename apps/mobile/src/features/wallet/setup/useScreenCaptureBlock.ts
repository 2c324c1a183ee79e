import { useEffect } from 'react';
import { usePlatformServices } from '../../../platform/usePlatformServices.ts';

/** Blocks screen capture while the component is mounted. */
export function useScreenCaptureBlock(): void {
  const { system } = usePlatformServices();
  useEffect(() => {
    system.setScreenCaptureBlocked(true);
    return () => system.setScreenCaptureBlocked(false);
  }, [system]);
}
