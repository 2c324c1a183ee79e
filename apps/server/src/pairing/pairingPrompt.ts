import type { PairingPayload, ServerAddress } from '@shop/core/api/pairing';
import { renderUnicodeCompact } from 'uqr';
import type { ShopContext } from '../db/ShopContext.ts';
import { isPeriodRunning } from '../runtime/Clock.ts';
import { startPollingWorker, type Worker } from '../runtime/startPollingWorker.ts';
import { hasPairedDevice } from './devices.ts';
import { createPairingCode, PAIRING_CODE_LIFETIME_MS } from './pairingCodes.ts';

// The renderer draws light modules as text, so the QR needs white on black in every terminal theme.
function applyWhiteOnBlack(line: string): string {
  return process.stdout.isTTY ? `\u001b[97;40m${line}\u001b[0m` : line;
}

/** Creates a pairing code and prints its QR with the payload under it. */
export function printPairingPrompt(context: ShopContext, address: ServerAddress): void {
  const payload: PairingPayload = { ...address, code: createPairingCode(context) };
  const payloadJson = JSON.stringify(payload);
  const qrLines = renderUnicodeCompact(payloadJson, { border: 3 }).split('\n');
  console.log(
    [
      '',
      'Scan this QR in the app, or paste the line under it. It works once, for 10 minutes.',
      ...qrLines.map(applyWhiteOnBlack),
      payloadJson,
    ].join('\n'),
  );
}

/** Keeps a valid pairing QR in the terminal for as long as no device is paired. */
export function startPairingPromptWorker(context: ShopContext, address: ServerAddress): Worker {
  let promptExpiresAt = 0;
  return startPollingWorker({
    name: 'pairing-prompt',
    logger: context.logger,
    intervalMs: 2_000,
    runPass() {
      if (hasPairedDevice(context)) {
        promptExpiresAt = 0;
      } else if (!isPeriodRunning(context.clock, promptExpiresAt, PAIRING_CODE_LIFETIME_MS)) {
        promptExpiresAt = context.clock.getTime() + PAIRING_CODE_LIFETIME_MS;
        printPairingPrompt(context, address);
      }
    },
  });
}
