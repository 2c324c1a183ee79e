import type { PhraseKeychain } from '../../../platform/storage.ts';
import { WalletError } from '../WalletError.ts';
import { deriveWalletKeys, type WalletKeys } from './deriveWalletKeys.ts';

/** Prompts for biometrics or the passcode. Resolves to null when the owner cancels. */
export async function unlockWalletKeys(
  keychain: PhraseKeychain,
  promptTitle: string,
): Promise<WalletKeys | null> {
  const result = await keychain.readPhrase(promptTitle);
  if (result.status === 'missing') throw new WalletError('phrase_missing');
  return result.status === 'read' ? deriveWalletKeys(result.phrase) : null;
}
