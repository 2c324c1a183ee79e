import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';

interface AgentActivityRowProps {
  isSelected?: boolean;
  onPress: () => void;
}

export function AgentActivityRow({ isSelected, onPress }: AgentActivityRowProps): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={ScrollText} />}
      title="Agent activity"
      subtitle="Edits that needed no approval"
      hasChevron
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
