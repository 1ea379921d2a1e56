module.exports = async () => {
  globalThis.CanvasKit = await require('canvaskit-wasm/bin/full/canvaskit')({});
};
