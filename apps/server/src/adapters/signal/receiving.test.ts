import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createTemporaryDirectory } from '../../../test/createTemporaryDirectory.ts';
import { omitResponse, SENDER_ID } from '../../../test/fakes/FakeSignalCli.ts';
import { startSignalMessenger } from '../../../test/startSignalMessenger.ts';

const PHOTO = { id: 'a1.jpg', contentType: 'image/jpeg' };

function writeSavedAttachment(dataDirectory: string) {
  const filePath = path.join(dataDirectory, 'signal', 'attachments', PHOTO.id);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, 'content');
  return filePath;
}

test('identifies a message by the sender’s UUID and timestamp', async () => {
  const { signalCli, listReceivedMessages } = await startSignalMessenger();

  signalCli.emitEnvelope({
    source: '+15550100002',
    timestamp: 7,
    dataMessage: { message: 'menu' },
  });

  expect(await listReceivedMessages()).toMatchObject([
    { senderId: SENDER_ID, senderName: 'Dana', senderTimestamp: 7, text: 'menu' },
  ]);
});

test('accepts a sender without a name', async () => {
  const { signalCli, listReceivedMessages } = await startSignalMessenger();

  signalCli.emitEnvelope({ sourceName: null, dataMessage: { message: 'menu' } });

  expect(await listReceivedMessages()).toMatchObject([{ senderName: '' }]);
});

test('derives deliveryDelayMs from the two server timestamps', async () => {
  const { signalCli, listReceivedMessages } = await startSignalMessenger();

  signalCli.emitEnvelope({
    serverReceivedTimestamp: 1_000,
    serverDeliveredTimestamp: 3_601_000,
    dataMessage: { message: 'yes' },
  });

  const [message] = await listReceivedMessages();
  expect(message.deliveryDelayMs).toBeCloseTo(3_600_000, -4);
});

test('keeps a long text intact and reports no attachment for it', async () => {
  const { signalCli, listReceivedMessages } = await startSignalMessenger();
  const text = 'Lavendelöl 🌿\u2028'.repeat(5_000);

  signalCli.emitEnvelope({
    dataMessage: { message: text, attachments: [{ id: 'a2', contentType: 'text/x-signal-plain' }] },
  });

  expect(await listReceivedMessages()).toMatchObject([{ text, attachmentKind: null }]);
});

test.each([
  ['image', PHOTO],
  ['voice', { id: 'a2', contentType: 'audio/aac', isVoiceNote: true }],
  ['file', { id: 'a3', contentType: null }],
])('reports attachmentKind=%s', async (attachmentKind, attachment) => {
  const { signalCli, listReceivedMessages } = await startSignalMessenger();

  signalCli.emitEnvelope({ dataMessage: { message: null, attachments: [attachment] } });

  expect(await listReceivedMessages()).toMatchObject([{ text: '', attachmentKind }]);
});

test.each([
  [
    'a group message',
    { dataMessage: { message: 'hi', groupInfo: { groupId: 'g', type: 'DELIVER' } } },
  ],
  ['a sync message', { syncMessage: { sentMessage: { message: 'hi' } } }],
  ['an edit', { editMessage: { targetSentTimestamp: 1, dataMessage: { message: 'hi' } } }],
  ['a reaction', { dataMessage: { message: null, reaction: { emoji: '👍' } } }],
  ['a receipt', { receiptMessage: { isRead: true, timestamps: [1] } }],
  ['an envelope without a sender', { sourceUuid: null, dataMessage: { message: 'hi' } }],
])('ignores %s', async (_description, fields) => {
  const { signalCli, listReceivedMessages } = await startSignalMessenger();

  signalCli.emitEnvelope(fields);

  expect(await listReceivedMessages()).toEqual([]);
});

test.each([
  ['a direct message', { attachments: [PHOTO] }],
  ['a group message', { attachments: [PHOTO], groupInfo: { groupId: 'g' } }],
  ['a link preview', { message: 'see', previews: [{ image: PHOTO }] }],
])('deletes the file saved for %s', async (_description, dataMessage) => {
  const { signalCli, dataDirectory } = await startSignalMessenger();
  const filePath = writeSavedAttachment(dataDirectory);

  signalCli.emitEnvelope({ dataMessage });

  await expect.poll(() => existsSync(filePath)).toBe(false);
});

test('deletes the attachments that an earlier process left', async () => {
  const dataDirectory = createTemporaryDirectory();
  const filePath = writeSavedAttachment(dataDirectory);

  await startSignalMessenger({ dataDirectory });

  expect(existsSync(filePath)).toBe(false);
});

test('continues after an output line that is not JSON', async () => {
  const { signalCli, listReceivedMessages } = await startSignalMessenger();

  signalCli.writeLine('stdout', 'WARNING: A restricted method has been called');
  signalCli.emitText('menu');

  expect(await listReceivedMessages()).toHaveLength(1);
});

test('copies no output of signal-cli into the log', async () => {
  const { signalCli, logLines } = await startSignalMessenger();

  signalCli.writeLine('stderr', 'WARN 48 Alder Street');
  signalCli.writeLine('stdout', '{"message":"48 Alder Street');

  await expect.poll(() => logLines).toHaveLength(1);
  expect(logLines[0]).not.toContain('Alder');
});

test('reports a message again when the listener could not store it', async () => {
  const { signalCli, listener } = await startSignalMessenger();
  listener.onMessage.mockImplementationOnce(() => {
    throw new Error('database or disk is full');
  });

  signalCli.emitText('yes');

  await expect
    .poll(() => listener.onMessage.mock.calls)
    .toMatchObject([[{ text: 'yes' }], [{ text: 'yes' }]]);
});

test('keeps a message whose server timestamp is impossible', async () => {
  const { signalCli, listReceivedMessages } = await startSignalMessenger();

  signalCli.emitEnvelope({ serverDeliveredTimestamp: 1e300, dataMessage: { message: 'hi' } });

  expect(await listReceivedMessages()).toMatchObject([{ text: 'hi', deliveryDelayMs: 0 }]);
});

test('retries an unstored message on stop', async () => {
  const { signalCli, messenger, listener, waitForState } = await startSignalMessenger({
    timings: { firstRestartDelayMs: 60_000 },
  });
  listener.onMessage.mockImplementationOnce(() => {
    throw new Error('Disk is full');
  });
  signalCli.emitText('yes');
  await waitForState('disconnected');

  await messenger.stop();

  expect(listener.onMessage).toHaveBeenCalledTimes(2);
});

test('reports a message that arrives before signal-cli has answered its first request', async () => {
  const { signalCli, listener } = await startSignalMessenger({
    handlers: { version: omitResponse },
    expectedState: 'connecting',
  });
  await expect.poll(() => signalCli.isRunning).toBe(true);

  signalCli.emitText('yes');

  await expect.poll(() => listener.onMessage.mock.calls).toMatchObject([[{ text: 'yes' }]]);
});

test('logs the exception type of an envelope that signal-cli could not read', async () => {
  const { signalCli, logLines } = await startSignalMessenger();

  signalCli.emitEnvelope({}, { type: 'ProtocolInvalidMessageException', message: 'Bad MAC' });

  await expect.poll(() => logLines.join()).toContain('ProtocolInvalidMessageException');
});
