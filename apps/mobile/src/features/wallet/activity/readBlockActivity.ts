import {
  erc20Abi,
  getAddress,
  isAddressEqual,
  type Address,
  type Hash,
  type Transaction,
} from 'viem';
import { ASSETS, DISPLAY_STEP_UNITS, USDC_CONTRACT, type Asset } from '../chain/assets.ts';
import type { Wallet } from '../state/Wallet.ts';
import type { BlockRange, Transfer } from '../state/WalletRecord.ts';
import { parseReceipt, type MinedTransaction } from '../transactions/pendingTransactions.ts';

type AccountReader = Pick<Wallet, 'client' | 'address'>;

interface BalanceChange {
  asset: Asset;
  /** Negative when the amount left the account. */
  deltaUnits: bigint;
  counterparty: Address | null;
  hash: Hash | null;
}

interface ValueTransfer {
  from: Address;
  to: Address | null;
  value: bigint;
  hash: Hash;
}

interface BlockActivity {
  transfers: Transfer[];
  /** The account's own transactions in the block, from any device. */
  minedTransactions: MinedTransaction[];
}

function listChanges(address: Address, asset: Asset, transfers: ValueTransfer[]): BalanceChange[] {
  return transfers.flatMap(({ from, to, value, hash }) => {
    const isIncoming = to !== null && isAddressEqual(to, address);
    if (isIncoming === isAddressEqual(from, address)) return [];
    return isIncoming
      ? { asset, hash, deltaUnits: value, counterparty: getAddress(from) }
      : { asset, hash, deltaUnits: -value, counterparty: to && getAddress(to) };
  });
}

async function readUsdcChanges(
  { client, address }: AccountReader,
  { start, end }: BlockRange,
): Promise<BalanceChange[]> {
  if (start.balances.USDC === end.balances.USDC) return [];
  const logs = await client.getContractEvents({
    address: USDC_CONTRACT.address,
    abi: erc20Abi,
    eventName: 'Transfer',
    fromBlock: end.blockNumber,
    toBlock: end.blockNumber,
    strict: true,
  });
  const transfers = logs.map((log) => ({ ...log.args, hash: log.transactionHash }));
  return listChanges(address, 'USDC', transfers);
}

function readMinedTransactions(
  { client, address }: AccountReader,
  transactions: Transaction[],
): Promise<MinedTransaction[]> {
  return Promise.all(
    transactions
      .filter(({ from }) => isAddressEqual(from, address))
      .map(async ({ hash, nonce }) =>
        parseReceipt(await client.getTransactionReceipt({ hash }), nonce),
      ),
  );
}

/** What `changes` and `feeWei` leave unexplained, such as ETH that a contract sent. */
function listResidualChanges(
  { start, end }: BlockRange,
  changes: BalanceChange[],
  feeWei: bigint,
): BalanceChange[] {
  return ASSETS.map((asset) => {
    const explainedUnits = changes
      .filter((change) => change.asset === asset)
      .reduce((sum, change) => sum + change.deltaUnits, asset === 'ETH' ? -feeWei : 0n);
    const deltaUnits = end.balances[asset] - start.balances[asset] - explainedUnits;
    return { asset, deltaUnits, counterparty: null, hash: null };
  });
}

/** Address poisoning relies on listed dust, and on zero-value transfers that anyone can cause. */
function isDust({ asset, deltaUnits, hash }: BalanceChange): boolean {
  const isOwnTransfer = deltaUnits < 0n && hash !== null;
  const stepUnits = DISPLAY_STEP_UNITS[asset];
  return !isOwnTransfer && deltaUnits > -stepUnits && deltaUnits < stepUnits;
}

/** Reads what happened to the account in a one-block `range`. */
export async function readBlockActivity(
  reader: AccountReader,
  range: BlockRange,
): Promise<BlockActivity> {
  const { blockNumber } = range.end;
  const block = await reader.client.getBlock({ blockNumber, includeTransactions: true });
  const minedTransactions = await readMinedTransactions(reader, block.transactions);
  const feeWei = minedTransactions.reduce((sum, { outcome }) => sum + outcome.feeWei, 0n);
  const failedHashes = minedTransactions
    .filter(({ outcome }) => outcome.status === 'failed')
    .map(({ hash }) => hash);

  const ethTransfers = block.transactions.filter(({ hash }) => !failedHashes.includes(hash));
  const changes = [
    ...listChanges(reader.address, 'ETH', ethTransfers),
    ...(await readUsdcChanges(reader, range)),
  ];
  const transfers = [...changes, ...listResidualChanges(range, changes, feeWei)]
    .filter((change) => !isDust(change))
    .map(({ deltaUnits, ...change }, index): Transfer => ({
      ...change,
      id: `${blockNumber}:${index}`,
      kind: deltaUnits > 0n ? 'receive' : 'send',
      amountUnits: deltaUnits > 0n ? deltaUnits : -deltaUnits,
      blockNumber,
      timestampMs: Number(block.timestamp) * 1000,
    }));
  return { transfers, minedTransactions };
}
