const { fork } = require('node:child_process');
const { once } = require('node:events');

module.exports = async function startServer() {
  globalThis.server = fork(require.resolve('../../../e2e/support/forked-site.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  [process.env.SERVER_URL] = await once(globalThis.server, 'message', {
    signal: AbortSignal.timeout(120_000),
  });
};
