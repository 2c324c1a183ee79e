import { usePlatformServices } from '../platform/usePlatformServices.ts';
import { useShowToast } from './toast/useShowToast.ts';

export function useOpenUrl(): (url: string) => void {
  const { system } = usePlatformServices();
  const showToast = useShowToast();
  return (url) =>
    void system.openUrl(url).catch(() => showToast('error', 'This device couldn’t open the link.'));
}
