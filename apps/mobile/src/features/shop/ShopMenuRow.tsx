import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useDetailNavigation, type DetailRoute } from '../../navigation/useDetailNavigation.ts';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import type { Tone } from '../../ui/theme.ts';

interface ShopMenuRowProps {
  title: string;
  icon: LucideIcon;
  tone?: Tone;
  value?: string;
  trailing?: ReactNode;
  route: DetailRoute;
}

export function ShopMenuRow({ icon, tone, route, ...rowProps }: ShopMenuRowProps): ReactElement {
  const { openDetail, selectedRoute } = useDetailNavigation();
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={icon} tone={tone} />}
      hasChevron
      isSelected={selectedRoute?.name === route.name}
      onPress={() => openDetail(route)}
    />
  );
}
