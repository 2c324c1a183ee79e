import { describe, expect, test } from 'vitest';
import { FAKE_LIVE_KEY } from '../../dev/stripe/FakeStripeApi.ts';
import { HTTP_FAULTS, startFaultyProxy } from '../../test/fakes/startFaultyProxy.ts';
import { startModelServer } from '../../test/fakes/startModelServer.ts';
import { ChainReadError } from '../payments/crypto/ChainReader.ts';
import { EvmChainReader } from './evm/EvmChainReader.ts';
import { LocalModel } from './local-model/LocalModel.ts';
import { NpiRegister } from './npi/NpiRegister.ts';
import { StripeCardProcessor } from './stripe/StripeCardProcessor.ts';

const TIMEOUT_MS = 300;
const REFUND = { refundId: 'refund', paymentId: 'pi_1', amountMinor: 500, currency: 'USD' };

async function startFaultyService(fault) {
  return Object.assign(await startFaultyProxy(), { fault }).url;
}

describe.each(Object.entries(HTTP_FAULTS))('with the fault %s', (_faultName, fault) => {
  test.each([
    ['listCompletedCheckouts', 0],
    ['closeLink', 'plink_1'],
    ['hasLink', 'plink_1'],
    ['refundPayment', REFUND],
  ])('%s reports Stripe as unreachable', async (methodName, argument) => {
    const processor = new StripeCardProcessor(await startFaultyService(fault), TIMEOUT_MS);

    await expect(processor[methodName](FAKE_LIVE_KEY, argument)).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  test('readSnapshot rejects with a ChainReadError', async () => {
    const reader = new EvmChainReader(
      { base: [await startFaultyService(fault)] },
      { timeoutMs: TIMEOUT_MS },
    );

    await expect(reader.readSnapshot('base', [], [])).rejects.toThrow(ChainReadError);
  });

  test('fetchRecord rejects', async () => {
    const register = new NpiRegister(await startFaultyService(fault), TIMEOUT_MS);

    await expect(register.fetchRecord('1234567893')).rejects.toThrow();
  });

  test('generateJson rejects', async () => {
    const proxy = await startFaultyProxy((await startModelServer()).url);
    const model = new LocalModel({
      baseUrl: proxy.url,
      modelName: 'example:4b',
      timeoutMs: TIMEOUT_MS,
    });
    await model.refreshStatus(new AbortController().signal);
    proxy.fault = fault;

    await expect(
      model.generateJson({ instructions: '', userText: '', jsonSchema: {} }),
    ).rejects.toThrow();
  });
});

test('listCompletedCheckouts rejects a list whose pages never end', async () => {
  const session = { id: 'cs_1', created: 1, livemode: true, payment_status: 'unpaid' };
  const page = JSON.stringify({ object: 'list', data: [session], has_more: true });
  const processor = new StripeCardProcessor(
    await startFaultyService((response) => response.end(page)),
  );

  await expect(processor.listCompletedCheckouts(FAKE_LIVE_KEY, 0)).rejects.toMatchObject({
    code: 'unreachable',
  });
});
