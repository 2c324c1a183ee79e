import { createContext, useEffect, useState } from 'react';
import { useRequiredContext } from '../ui/useRequiredContext.ts';

export const TabStateContext = createContext<Map<string, unknown> | null>(null);

/**
 * `useState` for a tab's first screen, stored in the tab under `key`. That screen is mounted again
 * when a rotation moves it between the stack and the list pane.
 */
export function useTabState<Value>(
  key: string,
  initialValue: Value,
): [Value, (value: Value) => void] {
  const valueByKey = useRequiredContext(TabStateContext, 'TabStateContext');
  const [value, setValue] = useState((valueByKey.get(key) as Value | undefined) ?? initialValue);
  useEffect(() => {
    valueByKey.set(key, value);
  }, [valueByKey, key, value]);
  return [value, setValue];
}
