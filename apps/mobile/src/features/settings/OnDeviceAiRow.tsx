import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/IconTile.tsx';
import { SwitchRow } from '../../ui/SwitchRow.tsx';
import { useShowToast } from '../../ui/toast/useShowToast.ts';
import { useAsyncAction } from '../../ui/useAsyncAction.ts';
import { useOnDeviceAi } from './useOnDeviceAi.ts';

export function OnDeviceAiRow(): ReactElement {
  const { isSupported, isEnabled, setIsEnabled } = useOnDeviceAi();
  const showToast = useShowToast();
  const toggle = useAsyncAction(setIsEnabled, () =>
    showToast('error', 'That setting couldn’t be saved. Try again.'),
  );
  return (
    <SwitchRow
      leading={<IconTile icon={Sparkles} />}
      title="On-device AI"
      subtitle={
        isSupported
          ? 'Reads price lists and drafts checks, without the cloud.'
          : 'Not available on this device.'
      }
      value={isSupported && isEnabled}
      isDisabled={!isSupported}
      onChange={toggle.run}
    />
  );
}
