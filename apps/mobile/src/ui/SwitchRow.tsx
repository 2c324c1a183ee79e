import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native';
import { ListRow } from './ListRow.tsx';
import { useColors } from './theme.ts';

export interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      accessory={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ true: colors.accent, false: colors.outline }}
          ios_backgroundColor={colors.outline}
          thumbColor={colors.heroText}
        />
      }
    />
  );
}
