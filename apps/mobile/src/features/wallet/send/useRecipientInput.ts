import { useState } from 'react';
import type { WalletParamList } from '../routes.ts';
import { useWallet } from '../state/walletContext.ts';
import { parseRecipient } from './parseRecipient.ts';

interface RecipientInput {
  errorMessage: string | undefined;
  clearError: () => void;
  submitText: (text: string) => void;
}

/** Validates a typed, pasted or scanned recipient, and calls `onValid` with the next screen's params. */
export function useRecipientInput(
  onValid: (params: WalletParamList['SendAmount']) => void,
): RecipientInput {
  const wallet = useWallet();
  const [errorMessage, setErrorMessage] = useState<string>();

  function submitText(text: string): void {
    const result = parseRecipient(text, wallet.address);
    setErrorMessage(result.isValid ? undefined : result.message);
    if (!result.isValid) return;
    const { address, asset, amountUnits } = result;
    onValid({ recipient: address, asset, amountUnits: amountUnits?.toString() });
  }

  return { errorMessage, clearError: () => setErrorMessage(undefined), submitText };
}
