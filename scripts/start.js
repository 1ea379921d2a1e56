const { installProject } = require('./lib/packages');
const { runTool } = require('./lib/run');
const { stageWebFiles } = require('./lib/web');

installProject();
stageWebFiles();
// Headless only keeps Expo from downloading a debugger app and announcing itself on the network.
runTool('expo', ['start', '--web', ...process.argv.slice(2)], { EXPO_UNSTABLE_HEADLESS: '1' });
