import fc from 'fast-check';
import { applyLatestState, getNextRange, resolveRange, splitRange } from './history.ts';

const HEAD_BLOCK = 80_000_000;

/** An account that receives one unit in each of `transferBlocks`. */
function getAccountState(transferBlocks, blockNumber) {
  const balance = BigInt(transferBlocks.filter((block) => block <= blockNumber).length);
  return { blockNumber: BigInt(blockNumber), nonce: 0, balances: { USDC: balance, ETH: 0n } };
}

function createHistory(transferBlocks, headBlock = HEAD_BLOCK) {
  const history = { latestState: getAccountState([], 0), unsearchedRanges: [], transfers: [] };
  return applyLatestState(history, getAccountState(transferBlocks, headBlock));
}

function runSearch(initialHistory, transferBlocks, transferCount = Infinity) {
  let history = initialHistory;
  let stepCount = 0;
  for (let range; (range = getNextRange(history, transferCount)); stepCount++) {
    const [startBlock, endBlock] = [range.start.blockNumber, range.end.blockNumber];
    history =
      endBlock - startBlock === 1n
        ? resolveRange(history, range, [{ blockNumber: endBlock }])
        : splitRange(history, range, getAccountState(transferBlocks, (startBlock + endBlock) / 2n));
  }
  const foundBlocks = history.transfers.map(({ blockNumber }) => Number(blockNumber));
  return { history, stepCount, foundBlocks };
}

test('finds every transfer, newest first, in at most 28 steps each', () => {
  const blockLists = fc.uniqueArray(fc.integer({ min: 1, max: HEAD_BLOCK }));
  fc.assert(
    fc.property(blockLists, (blocks) => {
      const { foundBlocks, stepCount } = runSearch(createHistory(blocks), blocks);

      expect(foundBlocks).toEqual([...blocks].sort((first, second) => second - first));
      expect(stepCount).toBeLessThanOrEqual(28 * blocks.length);
    }),
    { seed: 1 },
  );
});

test('stops after transferCount transfers', () => {
  const blocks = [100, 200, 300];

  expect(runSearch(createHistory(blocks), blocks, 2).foundBlocks).toEqual([300, 200]);
});

test('finds a new transfer after transferCount has been reached', () => {
  const blocks = [100, 200, 400];
  const { history } = runSearch(createHistory(blocks, 300), blocks, 1);

  const updatedHistory = applyLatestState(history, getAccountState(blocks, 500));

  expect(runSearch(updatedHistory, blocks, 1).foundBlocks).toEqual([400, 200]);
});

test('lists each transfer once after a lagging endpoint reported an older block', () => {
  const blocks = [100, 200];
  const { history } = runSearch(createHistory(blocks, 300), blocks);

  const rewoundHistory = applyLatestState(history, getAccountState(blocks, 150));
  const updatedHistory = applyLatestState(rewoundHistory, getAccountState(blocks, 310));

  expect(runSearch(updatedHistory, blocks).foundBlocks).toEqual([200, 100]);
});
