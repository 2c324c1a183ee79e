import type { ShopContext } from '../db/ShopContext.ts';

export type RegisterRecord =
  | { status: 'active'; firstName: string; lastName: string }
  | { status: 'organisation'; name: string }
  | { status: 'deactivated' | 'not_found' };

export interface LicenceRegister {
  /** Takes a 10-digit number, and rejects when the register gives no usable answer. */
  fetchRecord(number: string): Promise<RegisterRecord>;
}

export interface LicenceRegisterContext extends ShopContext {
  licenceRegister: LicenceRegister;
}

/** True for a licence number that the register can look up. */
export function isRegisterNumber(number: string): boolean {
  return /^\d{10}$/.test(number);
}
