jest.mock('node:child_process');
jest.mock('node:fs', () => ({ ...jest.requireActual('node:fs'), existsSync: jest.fn() }));
jest.mock('../lib/web');

/** Runs `npm start` against stand-ins, and gives each command that it ran. */
function start({ isSignedIn, isInstalled = true }) {
  const ran = [];
  jest.spyOn(console, 'log').mockImplementation(() => {});
  jest.replaceProperty(process, 'env', {});
  jest.isolateModules(() => {
    require('node:fs').existsSync.mockImplementation((file) => isInstalled || !file.endsWith('.package-lock.json'));
    require('node:child_process').spawnSync.mockImplementation((command, args, { env }) => {
      ran.push({ line: [command, ...args].join(' '), env });
      return { status: args.includes('whoami') && !isSignedIn ? 1 : 0 };
    });
    require('../start');
  });
  return ran;
}

test.each([
  ['online when signed in', true, '0'],
  ['offline when signed out or cut off', false, '1'],
])('Expo starts %s, and never with telemetry', (_, isSignedIn, offline) => {
  expect(start({ isSignedIn }).at(-1)).toMatchObject({
    line: expect.stringContaining(' start --web'),
    env: { EXPO_OFFLINE: offline, EXPO_NO_TELEMETRY: '1' },
  });
});

test("the first start installs the packages without npm's warnings", () => {
  expect(start({ isSignedIn: false, isInstalled: false })[0].line).toMatch(/^npm install .*--loglevel=error/);
});
