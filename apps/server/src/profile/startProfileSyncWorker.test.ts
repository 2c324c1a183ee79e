import { expect, test, vi } from 'vitest';
import { createTestServer } from '../../test/createTestServer.ts';
import { updateTestProfile } from '../../test/shop.ts';
import { TEST_PHOTO, uploadTestPhoto } from '../../test/uploadTestPhoto.ts';
import { HOUR_MS } from '../runtime/Clock.ts';

/** Saves the changes, and returns the profile once the worker has processed them. */
async function updateAndSyncProfile(server, changes) {
  await updateTestProfile(server, changes);
  await expect
    .poll(async () => (await server.client.getProfile()).messengerProfile.syncState)
    .not.toBe('pending');
  return server.client.getProfile();
}

test('writes the name, about line and photo to the account', async () => {
  const server = await createTestServer();
  const photo = await uploadTestPhoto(server);

  await updateAndSyncProfile(server, { name: 'Fern', about: 'Oils', photoId: photo.id });

  expect(server.messenger.account.profile).toMatchObject({
    name: 'Fern',
    about: 'Oils',
    photo: { content: TEST_PHOTO },
  });
});

test('stores the username with the number that Signal appended', async () => {
  const server = await createTestServer();

  expect(await updateAndSyncProfile(server, { username: 'fern' })).toMatchObject({
    username: 'fern.42',
    messengerProfile: { username: 'fern.42', link: expect.stringContaining('https://signal.me/') },
  });
});

test('reports a taken username and keeps the previous one active', async () => {
  const server = await createTestServer();
  await updateAndSyncProfile(server, { username: 'fern' });

  const { messengerProfile } = await updateAndSyncProfile(server, { username: 'taken.01' });

  expect(messengerProfile).toMatchObject({
    syncState: 'username_unavailable',
    username: 'fern.42',
  });
});

test('removes the link with the username', async () => {
  const server = await createTestServer();
  await updateAndSyncProfile(server, { username: 'fern' });

  const { messengerProfile } = await updateAndSyncProfile(server, { username: '' });

  expect(messengerProfile).toEqual({ syncState: 'synced', username: null, link: null });
});

test('syncs after a restart a change that was saved while disconnected', async () => {
  const server = await createTestServer();
  server.messenger.status.state = 'disconnected';
  await updateTestProfile(server, { name: 'Fern' });
  await server.stop();

  const { messenger } = await createTestServer({ directory: server.directory });

  await expect.poll(() => messenger.account.profile?.name).toBe('Fern');
});

test('retries after a failure', async () => {
  const server = await createTestServer();
  vi.spyOn(server.messenger.account, 'updateProfile').mockRejectedValueOnce(new Error('offline'));
  await updateTestProfile(server, { name: 'Fern' });
  await expect.poll(() => server.logLines.join()).toContain('Profile sync failed');

  server.clock.advanceTime(HOUR_MS);

  await expect.poll(() => server.messenger.account.profile?.name).toBe('Fern');
});

test('writes the profile again after a new registration', async () => {
  const server = await createTestServer();
  await updateAndSyncProfile(server, { name: 'Fern' });
  server.messenger.status.state = 'signed_out';
  server.messenger.account.profile = null;

  await server.client.verifyPhoneNumber({ phoneNumber: '+1 (555) 010-0142', code: '123-456' });

  await expect.poll(() => server.messenger.account.profile?.name).toBe('Fern');
});

test('refuses a registration while an account is connected', async () => {
  const { client } = await createTestServer();

  expect(
    await client.requestVerificationCode({ phoneNumber: '+15550100177', channel: 'sms' }),
  ).toEqual({ outcome: 'already_registered' });
});
