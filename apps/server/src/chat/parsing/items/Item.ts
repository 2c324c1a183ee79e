import type { Mention } from '../elements.ts';
import type { ResolvedClause } from './resolveIntents.ts';
import type { Verb } from './verbs.ts';

/** What a message says about one product. */
export interface Item {
  mention: Mention;
  /** The clause that holds the mention, or the later one that orders it: `…so I'll take 2`. */
  clause: ResolvedClause;
  verb: Verb | null;
  qty: number | null;
  /** True for `2 or 3 soaps`. */
  isQtyAmbiguous: boolean;
  isCorrection: boolean;
  /** True for the soaps of `2 soaps, sorry, 2 candles`. */
  mayBeRetracted: boolean;
}
