const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { fail, NODE, ROOT, succeeds } = require('./run');

const readJson = (file) => (existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : null);

/** Whether an install ran to its end and every direct dependency is at its locked version. */
function isInstalled(folder) {
  const { packages } = readJson(path.join(folder, 'package-lock.json'));
  const wanted = Object.keys({ ...packages[''].dependencies, ...packages[''].devDependencies });
  const isCurrent = (place) => readJson(path.join(folder, place, 'package.json'))?.version === packages[place].version;
  return (
    existsSync(path.join(folder, 'node_modules/.package-lock.json')) &&
    wanted.every((name) => isCurrent(`node_modules/${name}`))
  );
}

function installPackages(folder) {
  if (isInstalled(folder)) return;
  console.log(`Installing the packages of ${folder}. This takes a minute or two, once.`);
  // Not `npm ci`, which would first delete the Node that may be running this script.
  // Warnings are off because hundreds of packages ask for the newer Node, which is among them.
  const command = 'npm install --no-save --include=dev --no-audit --no-fund --loglevel=error';
  if (!succeeds(command, [], { cwd: folder, shell: true })) fail('The packages could not be installed.');
}

function installProject() {
  installPackages(ROOT);
  if (!existsSync(NODE)) fail('The "node" package did not unpack. Turn on npm install scripts, then run "npm ci".');
}

module.exports = { installPackages, installProject, isInstalled };
