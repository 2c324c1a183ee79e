import type { DetailParamList } from '../../navigation/routes.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { useShowToast } from '../../ui/toast/useShowToast.ts';
import { useAsyncAction, type AsyncAction } from '../../ui/useAsyncAction.ts';

const MAX_PHOTO_SIZE_PIXELS = 3000;

export type ImportParams = DetailParamList['Import'];

/** Opens the picker of a source, if it has one, and calls `onPick` unless the owner cancels. */
export function usePickImportSource(
  onPick: (params: ImportParams) => void,
): AsyncAction<ImportParams['source']> {
  const { filePicker } = usePlatformServices();
  const showToast = useShowToast();

  async function pickSource(source: ImportParams['source']): Promise<void> {
    if (source === 'scan') return onPick({ source });
    const file = await (source === 'photo'
      ? filePicker.pickPhoto(MAX_PHOTO_SIZE_PIXELS)
      : filePicker.pickFile(source === 'pdf' ? ['pdf'] : ['csv', 'json']));
    if (file) onPick({ source, file });
  }

  return useAsyncAction(pickSource, () =>
    showToast('error', 'That file couldn’t be opened. Try again.'),
  );
}
