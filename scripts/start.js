const { installProject } = require('./lib/packages');
const { runTool, toolSucceeds } = require('./lib/run');
const { stageWebFiles } = require('./lib/web');

const ONLINE = { EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '0', EXPO_NO_DEPENDENCY_VALIDATION: '1' };

installProject();
stageWebFiles();

// Expo Go on iOS wants the server signed in, which offline mode rules out. Without a sign-in, this asks no host.
const isSignedIn = toolSucceeds('expo', ['whoami'], ONLINE, { stdio: 'ignore', timeout: 8000 });
if (!isSignedIn) console.log('Starting offline. For Expo Go on iOS, be online and run "npx expo login" first.');

runTool('expo', ['start', '--web', ...process.argv.slice(2)], {
  ...(isSignedIn && ONLINE),
  // Headless mode skips Expo's debugger download, but also hides the QR code, so a terminal does without it.
  ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
});
