const { once } = require('node:events');
const { createServer } = require('node:http');
const sirv = require('sirv');

/** Serves a folder on a free loopback port. Paths that name no file get index.html, as deep links need. */
async function serveFolder(folder) {
  const server = createServer(sirv(folder, { single: true, dev: true })).listen(0, '127.0.0.1');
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
