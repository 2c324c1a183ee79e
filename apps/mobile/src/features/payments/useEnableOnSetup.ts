import { useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import type { PaymentsControl } from './usePaymentsForm.ts';

export type MethodSwitchName = 'manualEnabled' | 'cardEnabled' | 'cryptoEnabled';

/** Turns a method's switch on when `isSetUp` becomes true. The owner still has to save the form. */
export function useEnableOnSetup(
  control: PaymentsControl,
  name: MethodSwitchName,
  isSetUp: boolean,
): void {
  const { onChange } = useController({ control, name }).field;
  const wasSetUp = useRef(isSetUp);
  useEffect(() => {
    if (isSetUp && !wasSetUp.current) onChange(true);
    wasSetUp.current = isSetUp;
  }, [isSetUp, onChange]);
}
