const { installProject } = require('./lib/packages');
const { runTool } = require('./lib/run');
const { stageWebFiles } = require('./lib/web');

installProject();
stageWebFiles();
// Headless mode skips Expo's debugger download, but also hides the QR code, so a terminal does without it.
const isHeadless = !process.stdout.isTTY;
runTool('expo', ['start', '--web', ...process.argv.slice(2)], isHeadless ? { EXPO_UNSTABLE_HEADLESS: '1' } : {});
