// jest-expo's native environment + a real CanvasKit (Skia's own jestEnv.js drops the react-native export conditions)
const Base = require('jest-expo/src/preset/nativeEnvironment');
module.exports = class extends Base {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await require('canvaskit-wasm/bin/full/canvaskit')({});
  }
};
