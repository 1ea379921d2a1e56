const { spawnSync } = require('node:child_process');
const path = require('node:path');

const ROOT = path.join(__dirname, '../..');

// Expo needs a newer Node than the one that may have started us, so tools run on the `node` package's.
const NODE = path.join(ROOT, 'node_modules/node/bin', process.platform === 'win32' ? 'node.exe' : 'node');

const TOOLS = {
  expo: 'node_modules/expo/bin/cli',
  jest: 'node_modules/jest/bin/jest.js',
  playwright: 'node_modules/@playwright/test/cli.js',
};

function fail(message) {
  console.error(message);
  process.exit(1);
}

const succeeds = (command, args, options) =>
  spawnSync(command, args, { cwd: ROOT, stdio: 'inherit', ...options }).status === 0;

/** Runs one of TOOLS, or a script of the project, with Expo's telemetry and online checks off. */
const toolSucceeds = (tool, args = [], env = {}, options = {}) =>
  succeeds(NODE, [path.join(ROOT, TOOLS[tool] ?? tool), ...args], {
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env },
    ...options,
  });

function runTool(tool, args = [], env = {}) {
  if (!toolSucceeds(tool, args, env)) fail(`Failed: ${[tool, ...args].join(' ')}`);
}

module.exports = { fail, NODE, ROOT, runTool, succeeds, toolSucceeds };
