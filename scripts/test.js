const { installProject } = require('./lib/packages');
const { fail, toolSucceeds } = require('./lib/run');
const { buildWeb } = require('./lib/web');

function runBrowserTests(args) {
  // Required late, because it needs packages that a fresh clone has only just installed.
  require('./lib/installBrowser').installBrowser();
  buildWeb();
  return toolSucceeds('playwright', ['test', ...args]);
}

const SUITES = { unit: (args) => toolSucceeds('jest', args), browser: runBrowserTests };

const [chosen, ...args] = process.argv.slice(2);
if (chosen && !Object.hasOwn(SUITES, chosen)) fail('Usage: npm test [-- unit|browser [arguments for the runner]]');

installProject();
const failed = (chosen ? [chosen] : Object.keys(SUITES)).filter((suite) => !SUITES[suite](args));
if (failed.length > 0) fail(`Failed: ${failed.join(' and ')} tests.`);
