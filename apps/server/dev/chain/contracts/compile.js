// Rewrites runtimeCode.json. Run it with `node` after changing a contract.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import solc from 'solc';

const directory = new URL('.', import.meta.url);
const sources = Object.fromEntries(
  readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.sol'))
    .map((fileName) => [fileName, { content: readFileSync(new URL(fileName, directory), 'utf8') }]),
);
const settings = {
  viaIR: true,
  optimizer: { enabled: true },
  evmVersion: 'cancun',
  metadata: { appendCBOR: false },
  outputSelection: { '*': { '*': ['evm.deployedBytecode.object'] } },
};

const output = JSON.parse(
  solc.compile(JSON.stringify({ language: 'Solidity', sources, settings })),
);
if (output.errors) throw new Error(output.errors.map((error) => error.formattedMessage).join('\n'));

const runtimeCode = Object.fromEntries(
  Object.values(output.contracts)
    .flatMap((contracts) => Object.entries(contracts))
    .map(([name, contract]) => [name, `0x${contract.evm.deployedBytecode.object}`]),
);
writeFileSync(new URL('runtimeCode.json', directory), `${JSON.stringify(runtimeCode, null, 2)}\n`);
