import { expect, onTestFinished, vi } from 'vitest';
import { SignalMessenger } from '../src/adapters/signal/SignalMessenger.ts';
import { createTemporaryDirectory } from './createTemporaryDirectory.ts';
import { createTestLogger } from './createTestLogger.ts';
import { FakeSignalCli, SENDER_ID } from './fakes/FakeSignalCli.ts';

export const OUTGOING_MESSAGE = {
  recipientId: SENDER_ID,
  text: 'Total 12.50',
  boldRanges: [],
  attachments: [],
};

/** Starts the real adapter on a fake signal-cli, and waits for `expectedState`. */
export async function startSignalMessenger({
  handlers = {},
  timings = {},
  expectedState = 'connected',
  dataDirectory = createTemporaryDirectory(),
  command = undefined,
} = {}) {
  const signalCli = await FakeSignalCli.start();
  Object.assign(signalCli.handlers, handlers);
  const { logger, logLines } = createTestLogger();
  const messenger = new SignalMessenger({
    command: command ?? signalCli.command,
    dataDirectory,
    logger,
    timings: { firstRestartDelayMs: 10, ...timings },
  });
  const listener = { onMessage: vi.fn(), onIdentityChange: vi.fn() };
  messenger.start(listener);
  onTestFinished(() => messenger.stop());

  const waitForState = (state) => expect.poll(() => messenger.getStatus().state).toBe(state);

  /** Returns the messages reported so far. A request's response follows all earlier output. */
  async function listReceivedMessages() {
    await messenger.sendMessage(OUTGOING_MESSAGE);
    return listener.onMessage.mock.calls.map(([message]) => message);
  }

  await waitForState(expectedState);
  return {
    signalCli,
    messenger,
    listener,
    dataDirectory,
    logLines,
    waitForState,
    listReceivedMessages,
  };
}
