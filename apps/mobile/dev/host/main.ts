import { startPreview } from './startPreview.ts';
import { startServerProcess } from './startServerProcess.ts';

const server = await startServerProcess({ flags: process.argv.slice(2) });
const preview = await startPreview(server, { port: 5173 });
console.log(`\nApp preview, with the chat simulator beside it: ${preview.url}`);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => {
    void preview
      .stop()
      .then(() => server.stop())
      .then(() => process.exit(0));
  });
}
