const { existsSync } = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');

// The headless shell comes first because it has no window to set up for each test.
const COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome.exe',
];
const APPLICATIONS = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

const findCommand = (command) =>
  process.env.PATH.split(path.delimiter)
    .map((folder) => path.join(folder, command))
    .find(existsSync);

/** The browser named by CHROMIUM_PATH, else an installed one, else Playwright's own; undefined if there is none. */
function findBrowser() {
  const chosen = process.env.CHROMIUM_PATH;
  if (chosen && !existsSync(chosen)) throw new Error(`CHROMIUM_PATH is ${chosen}, but there is no such file.`);
  return (
    chosen || COMMANDS.map(findCommand).find(Boolean) || [...APPLICATIONS, chromium.executablePath()].find(existsSync)
  );
}

/** Playwright already turns off background networking. */
const launchOptions = () => ({
  executablePath: findBrowser(),
  args: ['--disable-quic'],
});

const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, hasTouch: true, isMobile: true };

module.exports = { findBrowser, findCommand, launchOptions, PHONE };
