import { filterByWords } from '@shop/core/text/filterByWords';
import { partition } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { Card } from './Card.tsx';
import { ChoiceRow } from './ChoiceRow.tsx';
import type { ChoiceGroupProps } from './FilterChips.tsx';
import { SearchField } from './SearchField.tsx';
import { Footnote } from './Section.tsx';
import { Sheet } from './Sheet.tsx';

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
  const [searchText, setSearchText] = useState('');
  const isSearchable = choices.length > MAX_VISIBLE_CHOICE_COUNT;
  // A long list is cut off, so its selected choice comes first.
  const sortedChoices = isSearchable
    ? partition(choices, (choice) => choice.value === value).flat()
    : choices;
  const matches = filterByWords(sortedChoices, searchText, (choice) => choice.label);
  const hiddenCount = matches.length - MAX_VISIBLE_CHOICE_COUNT;

  function handleSelect(selectedValue: Value): void {
    onChange(selectedValue);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {isSearchable && (
        <SearchField placeholder="Search" value={searchText} onChange={setSearchText} />
      )}
      <Card>
        {matches.slice(0, MAX_VISIBLE_CHOICE_COUNT).map((choice) => (
          <ChoiceRow
            key={choice.value}
            title={choice.label}
            isSelected={choice.value === value}
            onPress={() => handleSelect(choice.value)}
          />
        ))}
      </Card>
      {hiddenCount > 0 && <Footnote>Search to find {hiddenCount} more.</Footnote>}
      {matches.length === 0 && <Footnote>Nothing matches. Check the spelling.</Footnote>}
    </Sheet>
  );
}
