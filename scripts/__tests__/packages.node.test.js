const fs = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { isInstalled } = require('../lib/packages');

test('packages count as installed only once npm has finished and the versions are the locked ones', () => {
  const folder = fs.mkdtempSync(path.join(tmpdir(), 'notebook-packages-'));
  const write = (name, value) => fs.writeFileSync(path.join(folder, name), JSON.stringify(value));
  write('package-lock.json', {
    packages: { '': { devDependencies: { ink: '^2' } }, 'node_modules/ink': { version: '2.0.1' } },
  });
  expect(isInstalled(folder)).toBe(false);

  fs.mkdirSync(path.join(folder, 'node_modules/ink'), { recursive: true });
  write('node_modules/ink/package.json', { version: '2.0.1' });
  expect(isInstalled(folder)).toBe(false);

  write('node_modules/.package-lock.json', {});
  expect(isInstalled(folder)).toBe(true);

  write('node_modules/ink/package.json', { version: '2.0.0' });
  expect(isInstalled(folder)).toBe(false);
  fs.rmSync(folder, { recursive: true });
});
