import { CHAIN_NAMES } from '@shop/core/chains/chains';
import { ChainReadError } from '../../src/payments/crypto/ChainReader.ts';
import { DAY_MS } from '../../src/runtime/Clock.ts';

/** Six in-memory chains that share one block height. Tests start each scan themselves. */
export class FakeChainReader {
  readonly chains = CHAIN_NAMES;
  readonly pollIntervalMs = DAY_MS;
  readonly unreachableChains = new Set<string>();
  readCount = 0;
  private readonly unitsByHolding = new Map<string, bigint>();
  private readonly usedNonces = new Set<string>();
  private blockNumber = 1;
  private confirmedBlockNumber = 0;

  /** Mines a block that changes a balance by `amountUnits`, which may be negative. */
  changeBalance(tokenAddress: string, ownerAddress: string, amountUnits: bigint) {
    const holding = `${tokenAddress}:${ownerAddress}`;
    this.unitsByHolding.set(holding, (this.unitsByHolding.get(holding) ?? 0n) + amountUnits);
    this.blockNumber++;
  }

  executeSweep(tokenAddress: string, { address, amountUnits, nonce }) {
    this.changeBalance(tokenAddress, address, -BigInt(amountUnits));
    this.usedNonces.add(nonce);
  }

  confirmBlocks() {
    this.confirmedBlockNumber = this.blockNumber;
  }

  async readSnapshot(chain, queries, blockNumbers) {
    this.readCount++;
    if (this.unreachableChains.has(chain)) throw new ChainReadError(`Unreachable: chain=${chain}`);
    return {
      blockNumber: this.blockNumber,
      blockHash: `hash-${this.blockNumber}`,
      confirmedBlockNumber: this.confirmedBlockNumber,
      hashByBlockNumber: new Map(blockNumbers.map((number) => [number, `hash-${number}`])),
      readings: queries.map((query) => ({
        query,
        balanceUnits: this.unitsByHolding.get(`${query.tokenAddress}:${query.ownerAddress}`) ?? 0n,
        usedNonces: query.nonces.filter((nonce) => this.usedNonces.has(nonce)),
      })),
    };
  }
}
