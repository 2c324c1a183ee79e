// Preloaded into anvil's launcher, which forwards SIGTERM to anvil. The IPC channel closes when the
// parent ends, even by SIGKILL.
process.once('disconnect', () => process.emit('SIGTERM'));
