import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { suggestUsername } from './suggestUsername.ts';
import type { ShopDetailsController } from './useShopDetailsForm.ts';

/** Fills the `username` field from the `name` field, until the owner edits the username. */
export function useUsernameSuggestion(
  form: ShopDetailsController['form'],
  isEnabled: boolean,
): void {
  const suggestion = suggestUsername(useWatch({ control: form.control, name: 'name' }));
  const appliedSuggestion = useRef('');
  useEffect(() => {
    if (!isEnabled || form.getValues('username') !== appliedSuggestion.current) return;
    appliedSuggestion.current = suggestion;
    form.setValue('username', suggestion, { shouldDirty: true });
  }, [form, isEnabled, suggestion]);
}
