const { installProject } = require('./lib/packages');
const { buildWeb } = require('./lib/web');

installProject();
buildWeb();
