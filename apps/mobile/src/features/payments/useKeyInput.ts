import { ApiError, type ShopClient } from '@shop/client';
import { useState } from 'react';
import type { z } from 'zod';
import { describeError } from '../../connection/describeError.ts';
import { useMutation, type Mutation } from '../../connection/useMutation.ts';
import type { TextFieldProps } from '../../ui/TextField.tsx';
import { KEY_FIELD_PROPS } from './keyFieldProps.ts';

interface KeyInputOptions<Result> {
  schema: z.ZodType<string>;
  sendRequest: (client: ShopClient, key: string) => Promise<Result>;
  successMessage?: string;
  onSuccess: (result: Result) => void;
}

interface KeyInput {
  fieldProps: Omit<TextFieldProps, 'label'>;
  /** Sends the given key, which is usually `fieldProps.value`. */
  submission: Mutation<string>;
}

/** A pasted key that leaves the device only if it passes `schema`. Errors show beside its field. */
export function useKeyInput<Result>({ schema, ...options }: KeyInputOptions<Result>): KeyInput {
  const [value, setValue] = useState('');
  const [error, setError] = useState<string>();
  const mutation = useMutation({
    ...options,
    onError(cause) {
      const [fieldError] = cause instanceof ApiError ? Object.values(cause.fieldErrors) : [];
      setError(fieldError ?? describeError(cause));
    },
  });

  function handleChangeText(text: string): void {
    setValue(text);
    setError(undefined);
  }

  function submitKey(text: string): void {
    const result = schema.safeParse(text);
    setError(result.error?.issues[0]?.message);
    if (result.success && !mutation.isDisabled) mutation.run(result.data);
  }

  return {
    fieldProps: {
      ...KEY_FIELD_PROPS,
      value,
      error,
      onChangeText: handleChangeText,
      onSubmitEditing: () => submitKey(value),
    },
    submission: { ...mutation, run: submitKey },
  };
}
