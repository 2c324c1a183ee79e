import type { CardContext } from './card/CardProcessor.ts';
import type { CryptoContext } from './crypto/ChainReader.ts';

export type PaymentContext = CardContext & CryptoContext;
