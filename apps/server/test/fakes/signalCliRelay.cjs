const { connect } = require('node:net');
const { createInterface } = require('node:readline');

/** Runs in the child process, and connects its stdio to the `FakeSignalCli` on `port`. */
exports.startRelay = function startRelay(port) {
  const socket = connect({ host: '127.0.0.1', port, noDelay: true });
  socket.write(`${JSON.stringify({ commandArguments: process.argv.slice(2) })}\n`);
  process.stdin.pipe(socket);
  socket.on('close', () => process.exit(0));
  createInterface({ input: socket }).on('line', (line) => {
    const { streamName, text } = JSON.parse(line);
    process[streamName].write(`${text}\n`);
  });
};
