import { mnemonicToSeed } from '@scure/bip39';
import { HDKey, privateKeyToAccount, type PrivateKeyAccount } from 'viem/accounts';
import { toHex } from 'viem/utils';

const SPENDING_PATH = "m/44'/60'/0'/0/0";

// A separate hardened account: its public key reveals nothing about the spending address.
const INVOICE_ACCOUNT_PATH = "m/44'/60'/1'";

/** Holds private keys. Keep it in a local variable, for one operation. */
export interface WalletKeys {
  spendingAccount: PrivateKeyAccount;
  /** The extended public key from which the shop derives invoice addresses. */
  receivingKey: string;
  deriveInvoiceAccount: (index: number) => PrivateKeyAccount;
}

function createAccount({ privateKey }: HDKey): PrivateKeyAccount {
  if (!privateKey) throw new Error('Cannot create an account: privateKey=null');
  return privateKeyToAccount(toHex(privateKey));
}

export async function deriveWalletKeys(phrase: string): Promise<WalletKeys> {
  const masterKey = HDKey.fromMasterSeed(await mnemonicToSeed(phrase));
  const invoiceAccountKey = masterKey.derive(INVOICE_ACCOUNT_PATH);
  const invoiceChainKey = invoiceAccountKey.deriveChild(0);
  return {
    spendingAccount: createAccount(masterKey.derive(SPENDING_PATH)),
    receivingKey: invoiceAccountKey.publicExtendedKey,
    deriveInvoiceAccount: (index) => createAccount(invoiceChainKey.deriveChild(index)),
  };
}
