/** Lets a use case start a worker's next pass early. Notifying without a listener does nothing. */
export class WakeSignal {
  private listener: (() => void) | undefined;

  setListener(listener: (() => void) | undefined): void {
    this.listener = listener;
  }

  notifyListener(): void {
    this.listener?.();
  }
}
