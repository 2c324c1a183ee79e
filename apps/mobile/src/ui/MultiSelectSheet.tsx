import { filterByWords } from '@shop/core/text/filterByWords';
import { partition, xor } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button } from './Button.tsx';
import { CheckCircle } from './CheckCircle.tsx';
import { SearchField } from './SearchField.tsx';
import { Footnote } from './Section.tsx';
import { Sheet, type SheetProps } from './Sheet.tsx';
import { Text } from './Text.tsx';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, spacing } from './theme.ts';

const MIN_SEARCHABLE_OPTION_COUNT = 8;
const MAX_VISIBLE_OPTION_COUNT = 40;

export interface SelectOption {
  id: string;
  label: string;
  description?: string;
}

interface MultiSelectSheetProps extends Omit<SheetProps, 'footer'> {
  options: readonly SelectOption[];
  selectedIds: readonly string[];
  /** Receives the ids sorted, as the server lists them, so an unchanged selection compares equal. */
  onChange: (selectedIds: string[]) => void;
}

interface OptionRowProps {
  option: SelectOption;
  isChecked: boolean;
  onPress: () => void;
}

function OptionRow({ option, isChecked, onPress }: OptionRowProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <CheckCircle isChecked={isChecked} />
      <View style={styles.texts}>
        <Text variant="bodyMedium">{option.label}</Text>
        {option.description !== undefined && (
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {option.description}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

/** Picks any number of options. `children` are shown above the list. */
export function MultiSelectSheet({
  options,
  selectedIds,
  onChange,
  children,
  ...sheetProps
}: MultiSelectSheetProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  // The selection at opening comes first and stays there, so that no row moves under a finger.
  const [initialIds] = useState(() => new Set(selectedIds));
  const sortedOptions = partition(options, (option) => initialIds.has(option.id)).flat();
  const matches = filterByWords(sortedOptions, searchText, (option) => option.label);
  const hiddenCount = matches.length - MAX_VISIBLE_OPTION_COUNT;
  return (
    <Sheet {...sheetProps} footer={<Button label="Done" onPress={sheetProps.onClose} />}>
      {children}
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField placeholder="Search" value={searchText} onChange={setSearchText} />
      )}
      {options.length > 0 && (
        <View>
          {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map((option) => (
            <OptionRow
              key={option.id}
              option={option}
              isChecked={selectedIds.includes(option.id)}
              onPress={() => onChange(xor(selectedIds, [option.id]).sort())}
            />
          ))}
          {hiddenCount > 0 && <Footnote>Search to find {hiddenCount} more.</Footnote>}
          {matches.length === 0 && <Footnote>Nothing matches. Check the spelling.</Footnote>}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  pressed: { opacity: PRESSED_OPACITY },
  texts: { flex: 1 },
});
