import { expect, test } from 'vitest';
import { advanceUptime } from '../../test/advanceUptime.ts';
import { approveProposal, createShopWithAgent } from '../../test/agents.ts';
import { uploadTestPhoto } from '../../test/uploadTestPhoto.ts';
import { findPhoto } from '../files/storedFiles.ts';
import { DAY_MS } from '../runtime/Clock.ts';
import { deleteUnusedFiles } from './fileCleanup.ts';

async function createShopWithProposedPhoto() {
  const shop = await createShopWithAgent();
  const { id: photoId } = await uploadTestPhoto(shop);
  const proposal = await shop.agent.post('/products', { name: 'Soap', priceMinor: 500, photoId });
  return { shop, photoId, proposal };
}

function runCleanupAfterAWeek(shop) {
  advanceUptime(shop, 7 * DAY_MS);
  deleteUnusedFiles(shop.context);
}

test('applies the photo of a proposal that is approved a week later', async () => {
  const { shop, photoId, proposal } = await createShopWithProposedPhoto();
  runCleanupAfterAWeek(shop);

  await approveProposal(shop, proposal);

  expect((await shop.client.getProduct(proposal.recordId)).photoId).toBe(photoId);
});

test('deletes the photo of a declined proposal', async () => {
  const { shop, photoId, proposal } = await createShopWithProposedPhoto();
  await shop.client.decideApproval(proposal.approvalId, { state: 'declined', reason: 'No.' });

  runCleanupAfterAWeek(shop);

  expect(findPhoto(shop.context, photoId)).toBeUndefined();
});
