import { delay } from 'es-toolkit';

const MODAL_DISMISSAL_MS = 200;

/**
 * iOS presents a picker or share sheet from the topmost modal. If that is a `Sheet` that the same tap
 * closed, both are dismissed together and the library's promise never settles. React Native sends no
 * dismissal event for an unmounted modal.
 */
export function waitForModalDismissal(): Promise<void> {
  return delay(MODAL_DISMISSAL_MS);
}
