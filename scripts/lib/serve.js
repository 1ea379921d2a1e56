const { once } = require('node:events');
const { createServer } = require('node:http');
const sirv = require('sirv');

/** Serves a folder on loopback, by default on a free port. Paths that name no file get index.html for deep links. */
async function serveFolder(folder, port = 0) {
  const server = createServer(sirv(folder, { single: true, dev: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

module.exports = { serveFolder };
