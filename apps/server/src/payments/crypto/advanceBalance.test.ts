import fc from 'fast-check';
import { expect, test } from 'vitest';
import { advanceBalance, createEmptyBalance } from './advanceBalance.ts';

const CONFIRMATION_DEPTH = 3;

/** A chain of one address's balances, and the state that reading it has produced. */
class ChainModel {
  blocks = [{ hash: '0', units: 0n }];
  balance = createEmptyBalance(6);
  private minedBlockCount = 0;

  mineBlock(amountUnits = 0n) {
    this.blocks.push({
      hash: String(++this.minedBlockCount),
      units: this.blocks.at(-1).units + amountUnits,
    });
  }

  reorganizeBlocks(depth) {
    const removedBlocks = this.blocks.splice(Math.max(1, this.blocks.length - depth));
    removedBlocks.forEach(() => this.mineBlock());
  }

  readBalance({ lagBlockCount = 0, reportedUnits = undefined } = {}) {
    const blockNumber = Math.max(0, this.blocks.length - 1 - lagBlockCount);
    const { hash, units } = this.blocks[blockNumber];
    this.balance = advanceBalance(this.balance, reportedUnits ?? units, {
      blockNumber,
      blockHash: hash,
      confirmedBlockNumber: blockNumber - CONFIRMATION_DEPTH,
      hashByBlockNumber: new Map(this.blocks.map((block, number) => [number, block.hash])),
    });
  }

  confirmAndRead() {
    for (let count = 0; count < CONFIRMATION_DEPTH; count++) this.mineBlock();
    this.readBalance();
  }

  confirmTransfer(amountUnits) {
    this.mineBlock(amountUnits);
    this.readBalance();
    this.confirmAndRead();
  }
}

const steps = fc.array(
  fc.oneof(
    fc
      .constantFrom(0n, 0n, 1n, 500_000n, 12_000_000n)
      .map((units) => (model) => model.mineBlock(units)),
    fc
      .integer({ min: 1, max: CONFIRMATION_DEPTH })
      .map((depth) => (model) => model.reorganizeBlocks(depth)),
    fc
      .constantFrom(0, 0, 1, 5)
      .map((lagBlockCount) => (model) => model.readBalance({ lagBlockCount })),
  ),
  { minLength: 20, maxLength: 80 },
);

test('never credits more than the confirmed blocks hold', () => {
  fc.assert(
    fc.property(steps, (stepList) => {
      const model = new ChainModel();
      for (const applyStep of stepList) {
        applyStep(model);
        const confirmedUnits = model.blocks.at(-1 - CONFIRMATION_DEPTH)?.units ?? 0n;
        expect(model.balance.creditedUnits).toBeLessThanOrEqual(confirmedUnits);
      }
    }),
  );
});

test('credits exactly the final balance after any transfers, reorgs and lagging reads', () => {
  fc.assert(
    fc.property(steps, (stepList) => {
      const model = new ChainModel();
      for (const applyStep of stepList) applyStep(model);

      model.confirmAndRead();
      model.confirmAndRead();

      expect(model.balance.creditedUnits).toBe(model.blocks.at(-1).units);
    }),
  );
});

test('credits a transfer that follows an unregistered withdrawal', () => {
  const model = new ChainModel();

  for (const amountUnits of [5_000_000n, -5_000_000n, 5_000_000n])
    model.confirmTransfer(amountUnits);

  expect(model.balance.creditedUnits).toBe(10_000_000n);
});

test('does not credit again after a false zero reading', () => {
  const model = new ChainModel();
  model.confirmTransfer(5_000_000n);

  model.readBalance({ reportedUnits: 0n });
  model.confirmAndRead();
  model.confirmAndRead();

  expect(model.balance.creditedUnits).toBe(5_000_000n);
});

test('confirms a transfer while dust keeps arriving', () => {
  const model = new ChainModel();

  for (const amountUnits of [5_000_000n, 1n, 1n, 1n]) {
    model.mineBlock(amountUnits);
    model.readBalance();
  }

  expect(model.balance.creditedUnits).toBe(5_000_000n);
});
