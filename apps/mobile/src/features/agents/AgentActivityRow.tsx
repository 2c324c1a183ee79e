import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';

export function AgentActivityRow({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={ScrollText} />}
      title="Agent activity"
      subtitle="Edits that needed no approval"
      hasChevron
      onPress={onPress}
    />
  );
}
