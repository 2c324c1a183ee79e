import type { AgentChange, FieldChange } from '@shop/core/api/agentChanges';
import { FIELD_DEFINITIONS, type ValueContext } from './fieldDefinitions.ts';

function isBlank(value: unknown): boolean {
  return value === null || value === '' || (Array.isArray(value) && value.length === 0);
}

export function getFieldLabel(field: string): string {
  return FIELD_DEFINITIONS[field]?.label ?? field;
}

export function formatFieldValue(
  field: string,
  value: unknown,
  context: ValueContext,
  format = FIELD_DEFINITIONS[field]?.format ?? String,
): string {
  if (isBlank(value)) return FIELD_DEFINITIONS[field]?.blankText ?? 'None';
  return [value]
    .flat()
    .map((item) => format(item, context))
    .join('\n');
}

/** A text is null on the side where the record does not exist. */
export interface FieldDescription {
  label: string;
  previousText: string | null;
  proposedText: string | null;
  previousPhotoId?: string;
  proposedPhotoId?: string;
}

function findPhotoId(field: string, value: unknown): string | undefined {
  return field === 'photoId' && typeof value === 'string' ? value : undefined;
}

/** The blank fields of an added or deleted record are omitted. */
export function describeFields(
  changes: FieldChange[],
  action: AgentChange['action'],
  context: ValueContext,
): FieldDescription[] {
  return changes
    .filter(
      ({ previousValue, proposedValue }) => !isBlank(previousValue) || !isBlank(proposedValue),
    )
    .map(({ field, previousValue, proposedValue }) => ({
      label: getFieldLabel(field),
      previousText:
        action === 'create'
          ? null
          : formatFieldValue(
              field,
              previousValue,
              context,
              FIELD_DEFINITIONS[field]?.formatPrevious,
            ),
      proposedText: action === 'delete' ? null : formatFieldValue(field, proposedValue, context),
      previousPhotoId: findPhotoId(field, previousValue),
      proposedPhotoId: findPhotoId(field, proposedValue),
    }));
}
