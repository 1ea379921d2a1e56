const { cpSync } = require('node:fs');
const path = require('node:path');
const { ROOT, runTool } = require('./run');

const WEB_BUILD = path.join(ROOT, 'dist');

/** Puts into public/ what only browsers need: Skia as WebAssembly, and the fonts that phones have built in. */
function stageWebFiles() {
  cpSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), path.join(ROOT, 'public/canvaskit.wasm'));
  runTool('scripts/fonts.js');
}

function buildWeb(folder = WEB_BUILD, ...flags) {
  stageWebFiles();
  runTool('expo', ['export', '--platform', 'web', '--output-dir', folder, ...flags]);
  runTool('scripts/service-worker.js', [folder]);
}

module.exports = { buildWeb, stageWebFiles, WEB_BUILD };
