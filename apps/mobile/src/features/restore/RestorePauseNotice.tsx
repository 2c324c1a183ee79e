import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { Notice } from '../../ui/Notice.tsx';

export function RestorePauseNotice(): ReactElement {
  const { openDetail } = useDetailNavigation();
  return (
    <Notice
      tone="attention"
      icon={CirclePause}
      title="Paused after a restore"
      message="Customers get no replies until you’ve reviewed your shop."
      action={{ label: 'Review', onPress: () => openDetail({ name: 'RestoreReview' }) }}
    />
  );
}
