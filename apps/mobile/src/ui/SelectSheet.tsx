import { filterByWords } from '@shop/core/text/filterByWords';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { Card } from './Card.tsx';
import type { ChoiceGroupProps } from './FilterChips.tsx';
import { ListRow } from './ListRow.tsx';
import { SearchField } from './SearchField.tsx';
import { Footnote } from './Section.tsx';
import { Sheet } from './Sheet.tsx';
import { useColors } from './theme.ts';

const MAX_VISIBLE_CHOICE_COUNT = 12;

interface SelectSheetProps<Value> extends ChoiceGroupProps<Value> {
  title: string;
  onClose: () => void;
}

/** Picks one of several choices. A long list is searched instead of scrolled. */
export function SelectSheet<Value extends string>({
  title,
  choices,
  value,
  onChange,
  onClose,
}: SelectSheetProps<Value>): ReactElement {
  const colors = useColors();
  const [searchText, setSearchText] = useState('');
  const matches = filterByWords(choices, searchText, (choice) => choice.label);
  const hiddenCount = matches.length - MAX_VISIBLE_CHOICE_COUNT;

  function handleSelect(selectedValue: Value): void {
    onChange(selectedValue);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {choices.length > MAX_VISIBLE_CHOICE_COUNT && (
        <SearchField placeholder="Search" value={searchText} onChange={setSearchText} />
      )}
      <Card>
        {matches.slice(0, MAX_VISIBLE_CHOICE_COUNT).map((choice) => (
          <ListRow
            key={choice.value}
            title={choice.label}
            isSelected={choice.value === value}
            trailing={choice.value === value && <Check size={20} color={colors.accent} />}
            onPress={() => handleSelect(choice.value)}
          />
        ))}
      </Card>
      {hiddenCount > 0 && <Footnote>Search to find {hiddenCount} more.</Footnote>}
      {matches.length === 0 && <Footnote>Nothing matches. Check the spelling.</Footnote>}
    </Sheet>
  );
}
