const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** Gives a test's global scope the real CanvasKit, so that Skia draws real pixels. */
module.exports = async (scope = globalThis) => {
  scope.CanvasKit = await loadCanvasKit({});
};
