import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from './theme.ts';

/** The indicator shows only for a pull, never for a poll. */
export function useRefreshControl(
  onRefresh?: () => Promise<void>,
): ReactElement<RefreshControlProps> | undefined {
  const { accent } = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = (): void => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={accent}
      colors={[accent]}
    />
  );
}
