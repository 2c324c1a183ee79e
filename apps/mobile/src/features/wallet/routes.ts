import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Address } from 'viem';
import type { Asset } from './chain/assets.ts';

/** Amounts are decimal strings in base units, because params have to be serializable. */
export type WalletParamList = {
  WalletSetup: undefined;
  CreateWallet: undefined;
  RestoreWallet: undefined;
  WalletOverview: undefined;
  WalletSettings: undefined;
  Receive: undefined;
  SendRecipient: undefined;
  SendScanner: undefined;
  SendAmount: { recipient: Address; asset?: Asset; amountUnits?: string };
  /** Without `amountUnits`, the maximum is sent. */
  SendReview: { recipient: Address; asset: Asset; amountUnits?: string };
  CancelTransaction: undefined;
  Sweep: undefined;
};

export type WalletScreenProps<Name extends keyof WalletParamList> = NativeStackScreenProps<
  WalletParamList,
  Name
>;

export function useWalletNavigation(): NativeStackNavigationProp<WalletParamList> {
  return useNavigation();
}
