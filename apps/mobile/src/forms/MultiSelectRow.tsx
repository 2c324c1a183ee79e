import { useState, type ReactElement } from 'react';
import { formatCount } from '../format/numbers.ts';
import { ListRow } from '../ui/ListRow.tsx';
import { MultiSelectSheet, type SelectOption } from '../ui/MultiSelectSheet.tsx';
import { SkeletonRows } from '../ui/Skeleton.tsx';

interface MultiSelectRowProps {
  title: string;
  /** Names one option, such as `product`. */
  recordType: string;
  /** Undefined while loading. */
  options: readonly SelectOption[] | undefined;
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
  /** Explains the effect of selecting an option. */
  message: string;
  /** Replaces `message` when there is no option. */
  emptyMessage: string;
}

/** `None`, the label of the only selected option, or `3 products`. */
export function describeSelection({
  recordType,
  options,
  selectedIds,
}: Pick<MultiSelectRowProps, 'recordType' | 'options' | 'selectedIds'>): string {
  if (selectedIds.length === 0) return 'None';
  const onlyOption = options?.find(({ id }) => selectedIds.length === 1 && id === selectedIds[0]);
  return onlyOption?.label ?? formatCount(selectedIds.length, recordType);
}

/** A form row that links its record to other records. */
export function MultiSelectRow(props: MultiSelectRowProps): ReactElement {
  const { title, options, selectedIds, onChange, message, emptyMessage } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        subtitle={describeSelection(props)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MultiSelectSheet
          title={title}
          message={options?.length === 0 ? emptyMessage : message}
          options={options ?? []}
          selectedIds={selectedIds}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        >
          {!options && <SkeletonRows rowCount={2} />}
        </MultiSelectSheet>
      )}
    </>
  );
}
