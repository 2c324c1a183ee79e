import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';

const LAUNCHER_PATH = createRequire(import.meta.url).resolve('@foundry-rs/anvil/bin.mjs');
const PRELOAD_URL = new URL('./exitWithParent.js', import.meta.url).href;

interface AnvilProcess {
  url: string;
  stop: () => Promise<void>;
}

/** Starts anvil on a free loopback port. It ends with this process at the latest. */
export async function startAnvil(anvilArguments: string[]): Promise<AnvilProcess> {
  const listenArguments = ['--host', '127.0.0.1', '--port', '0'];
  const child = spawn(
    process.execPath,
    ['--import', PRELOAD_URL, LAUNCHER_PATH, ...listenArguments, ...anvilArguments],
    { stdio: ['ignore', 'pipe', 'inherit', 'ipc'] },
  );
  const closed = once(child, 'close');

  const url = await new Promise<string>((resolve, reject) => {
    if (!child.stdout) throw new Error('anvil has no stdout pipe');
    // The reader stays attached because anvil logs every request and blocks on a full pipe.
    createInterface({ input: child.stdout }).on('line', (line) => {
      const address = /^Listening on (\S+)/.exec(line)?.[1];
      if (address) resolve(`http://${address}`);
    });
    closed.then(() => reject(new Error('anvil exited before listening')), reject);
  });

  return {
    url,
    async stop() {
      child.kill('SIGTERM');
      await closed;
    },
  };
}
