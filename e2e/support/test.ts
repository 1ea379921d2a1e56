import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { serveFolder } from '../../scripts/lib/serve';
import { createDevice, type Device } from './device';
import { watchProblems, type Problems } from './problems';
import { createStylus, type Stylus } from './stylus';
import { createTouch, type Touch } from './touch';

type Fixtures = {
  /** The folder that is served. */
  site: string;
  host: { origin: string; close(): void };
  origin: string;
  problems: Problems;
  touch: Touch;
  stylus: Stylus;
  device: Device;
};

export const WEB_BUILD = process.env.WEB_BUILD ?? path.join(__dirname, '../../dist');

export const test = base.extend<Fixtures>({
  site: WEB_BUILD,
  host: async ({ site }, use) => {
    const host = await serveFolder(site);
    await use(host);
    host.close();
  },
  origin: ({ host }, use) => use(host.origin),
  baseURL: ({ origin }, use) => use(origin),

  problems: async ({ origin }, use) => {
    const problems = watchProblems(origin);
    await use(problems);
    expect(problems.unexpected(), 'console errors, uncaught errors or requests to another origin').toEqual([]);
  },
  context: async ({ context, problems }, use) => {
    await problems.watch(context);
    await use(context);
  },

  touch: async ({ page }, use) => use(await createTouch(page)),
  stylus: async ({ page }, use) => use(await createStylus(page)),

  device: async ({ problems }, use) => {
    const profile = await mkdtemp(path.join(tmpdir(), 'notebook-profile-'));
    const device = createDevice(profile, problems);
    await use(device);
    await device.quit();
    await rm(profile, { recursive: true, force: true, maxRetries: 5 });
  },
});

export { expect };
