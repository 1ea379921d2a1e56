const { installProject } = require('./lib/packages');
const { fail, toolSucceeds } = require('./lib/run');
const { buildWeb, stageWebFiles } = require('./lib/web');

installProject();
// Required late, because it needs packages that a fresh clone has only just installed.
const { installBrowser, installReaders } = require('./lib/testPrograms');

function runUnitTests(args) {
  // Test files run side by side, and would each write the fonts.
  stageWebFiles();
  return toolSucceeds('jest', args);
}

function runBrowserTests(args) {
  installBrowser();
  buildWeb();
  return toolSucceeds('playwright', ['test', ...args]);
}

const SUITES = { unit: runUnitTests, browser: runBrowserTests };

const [chosen, ...args] = process.argv.slice(2);
if (chosen && !Object.hasOwn(SUITES, chosen)) fail('Usage: npm test [-- unit|browser [arguments for the runner]]');

const missing = installReaders();
const failed = (chosen ? [chosen] : Object.keys(SUITES)).filter((suite) => !SUITES[suite](args));
if (missing.length > 0)
  console.error(`The export tests need Poppler, qpdf and librsvg. Not found or installable: ${missing.join(', ')}.`);
if (failed.length > 0) fail(`Failed: ${failed.join(' and ')} tests.`);
