const path = require('node:path');
const babel = require('@babel/core');
const { ROOT } = require('../run');

const AS_FOR_PHONES = {
  cwd: ROOT,
  envName: 'production',
  caller: { name: 'metro', platform: 'ios', engine: 'hermes', isDev: false, supportsStaticESM: true },
};
const ENDINGS = ['', '.native.ts', '.native.tsx', '.ts', '.tsx', '/index.ts'];

/** Compiles the project's files on demand, with its real Babel configuration. `files` holds their absolute paths. */
function createModules(files, sourceFolder) {
  const programs = new Map();

  function programOf(file) {
    if (!programs.has(file)) {
      // Parsed afresh, because the plugins leave the compiled tree's scopes out of date.
      const { code } = babel.transformFileSync(file, AS_FOR_PHONES);
      babel.traverse(babel.parseSync(code, { configFile: false }), {
        Program: (program) => void programs.set(file, program),
      });
    }
    return programs.get(file);
  }

  /** Undefined for a package or an asset. */
  function locate(specifier, importer) {
    if (!/^(\.|@\/)/.test(specifier)) return undefined;
    const base = path.resolve(
      path.dirname(importer),
      specifier.replace(/^@/, () => sourceFolder),
    );
    return ENDINGS.map((ending) => path.normalize(base + ending)).find((file) => files.includes(file));
  }

  return { programOf, locate };
}

module.exports = { createModules };
