const { existsSync } = require('node:fs');
const { installProject } = require('./lib/packages');
const { buildWeb, WEB_BUILD } = require('./lib/web');

// A browser keeps its data by origin, so the port is the same every time.
const port = Number(process.env.PORT ?? 8080);

installProject();
if (!existsSync(WEB_BUILD)) buildWeb();
require('./lib/serve')
  .serveFolder(WEB_BUILD, port)
  .then(({ origin }) => console.log(`The web app is at ${origin}`));
