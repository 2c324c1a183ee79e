import { usePlatformServices } from '../platform/usePlatformServices.ts';
import { useShowToast } from './toast/useShowToast.ts';

export function useCopyText(): (text: string, successMessage: string) => void {
  const { clipboard } = usePlatformServices();
  const showToast = useShowToast();
  return (text, successMessage) => {
    clipboard.writeText(text);
    showToast('success', successMessage);
  };
}
