const { existsSync } = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe'];
const APPLICATIONS = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** The browser named by CHROMIUM_PATH, else an installed one, else Playwright's own; undefined if there is none. */
function findBrowser() {
  const chosen = process.env.CHROMIUM_PATH;
  if (chosen && !existsSync(chosen)) throw new Error(`CHROMIUM_PATH is ${chosen}, but there is no such file.`);
  const folders = process.env.PATH.split(path.delimiter);
  const onPath = COMMANDS.flatMap((command) => folders.map((folder) => path.join(folder, command)));
  return chosen || [...onPath, ...APPLICATIONS, chromium.executablePath()].find((file) => existsSync(file));
}

/** Playwright already turns off background networking. SwiftShader gives WebGL where there is no GPU. */
const launchOptions = () => ({
  executablePath: findBrowser(),
  args: ['--disable-quic', '--enable-unsafe-swiftshader'],
});

const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, hasTouch: true, isMobile: true };

module.exports = { findBrowser, launchOptions, PHONE };
