import { zodResolver } from '@hookform/resolvers/zod';
import { ApiError, type ShopClient } from '@shop/client';
import { isEqual } from 'es-toolkit/predicate';
import { useContext, useState } from 'react';
import { useForm, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { describeError } from '../connection/describeError.ts';
import { useMutation, type Mutation } from '../connection/useMutation.ts';
import { IsPaneRootContext } from '../ui/ScreenHeader.tsx';
import { useShowToast } from '../ui/toast/useShowToast.ts';
import { saveChangedFields, type SaveOutcome, type VersionedRecord } from './saveChangedFields.ts';

/** `Values` are what the inputs hold; `Fields` are what `schema` turns them into for the API. */
interface RecordFormOptions<Values, Fields, StoredRecord> {
  /** The latest record from the cache, or null for a new one. */
  record: StoredRecord | null;
  schema: z.ZodType<Fields, Values>;
  getValues: (record: StoredRecord | null) => Values;
  /**
   * Must be idempotent, because the owner may save again after a timeout. Omit it for a record that
   * always exists.
   */
  createRecord?: (client: ShopClient, fields: Fields) => Promise<StoredRecord>;
  fetchRecord: (client: ShopClient) => Promise<StoredRecord>;
  updateRecord: (
    client: ShopClient,
    update: VersionedRecord<Partial<Fields>>,
  ) => Promise<StoredRecord>;
  successMessage: string;
}

/** What `FormScreen` needs to know about a form. */
export interface FormController {
  save: Mutation;
  hasUnsavedChanges: boolean;
  /** True once the screen should close, after a save or the deletion of its record. */
  isFinished: boolean;
}

export interface RecordForm<Values extends FieldValues, Fields> extends FormController {
  form: UseFormReturn<Values, unknown, Fields>;
  finishEditing: () => void;
}

function formatConflictMessage(serverValue: unknown): string {
  const isShortText =
    typeof serverValue === 'string' && serverValue !== '' && serverValue.length <= 40;
  const change = isShortText ? `This changed to “${serverValue}”` : 'This changed';
  return `${change} while you were editing. Save again to keep yours.`;
}

/** A form that edits one versioned server record. Neither a poll nor a conflict overwrites typing. */
export function useRecordForm<
  Values extends FieldValues,
  Fields extends FieldValues,
  StoredRecord extends VersionedRecord<Fields>,
>(options: RecordFormOptions<Values, Fields, StoredRecord>): RecordForm<Values, Fields> {
  const {
    record,
    schema,
    getValues,
    fetchRecord,
    createRecord = fetchRecord,
    updateRecord,
  } = options;
  const showToast = useShowToast();
  const isPaneRoot = useContext(IsPaneRootContext);
  const [isFinished, setIsFinished] = useState(false);
  // The record that the edits are relative to. It follows polls only while nothing is edited.
  const [baseRecord, setBaseRecord] = useState(record);
  const form = useForm<Values, unknown, Fields>({
    resolver: zodResolver(schema),
    values: getValues(baseRecord),
    resetOptions: { keepDirtyValues: true, keepDirty: true, keepErrors: true },
  });
  const hasUnsavedChanges = Object.keys(form.formState.dirtyFields).length > 0;
  const isRecordNewer =
    record && baseRecord && record.version >= baseRecord.version && !isEqual(record, baseRecord);
  if (isRecordNewer && !hasUnsavedChanges) setBaseRecord(record);

  async function saveFields(
    client: ShopClient,
    fields: Fields,
  ): Promise<SaveOutcome<Fields, StoredRecord>> {
    // A repeated create returns the record of the first attempt, and later edits then update it.
    const storedRecord = baseRecord ?? (await createRecord(client, fields));
    return saveChangedFields<Fields, StoredRecord>(
      {
        fetchRecord: () => fetchRecord(client),
        updateRecord: (update) => updateRecord(client, update),
      },
      storedRecord,
      fields,
    );
  }

  function handleSaved(savedRecord: StoredRecord): void {
    showToast('success', options.successMessage);
    if (!isPaneRoot) {
      setIsFinished(true);
      return;
    }
    // Closing would leave a tablet's detail pane empty, so the editor continues from the saved record.
    setBaseRecord(savedRecord);
    form.reset(getValues(savedRecord), { keepDirtyValues: false, keepDirty: false });
  }

  function handleOutcome(outcome: SaveOutcome<Fields, StoredRecord>): void {
    if (outcome.conflictingNames.length === 0) {
      handleSaved(outcome.record);
      return;
    }
    setBaseRecord(outcome.record);
    for (const name of outcome.conflictingNames as Path<Values>[]) {
      form.setError(name, { message: formatConflictMessage(getValues(outcome.record)[name]) });
    }
    showToast('error', 'Not saved yet: something changed while you were editing.');
  }

  function handleError(error: unknown): void {
    const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
    for (const [name, message] of Object.entries(fieldErrors)) {
      form.setError(name as Path<Values>, { message });
    }
    showToast('error', describeError(error));
  }

  const mutation = useMutation({
    sendRequest: saveFields,
    onSuccess: handleOutcome,
    onError: handleError,
  });
  const submitForm = form.handleSubmit((fields) => {
    // Above the keyboard, the outcome's toast would cover the focused field.
    Keyboard.dismiss();
    mutation.run(fields);
  });
  return {
    form,
    save: { ...mutation, run: () => void submitForm() },
    hasUnsavedChanges,
    isFinished,
    finishEditing: () => setIsFinished(true),
  };
}
