import { createContext } from 'react';
import { useRequiredContext } from '../ui/useRequiredContext.ts';
import type { PlatformServices } from './PlatformServices.ts';

export const PlatformServicesContext = createContext<PlatformServices | null>(null);

export function usePlatformServices(): PlatformServices {
  return useRequiredContext(PlatformServicesContext, 'PlatformServicesContext');
}
