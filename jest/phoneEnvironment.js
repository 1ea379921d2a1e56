const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');
const installCanvasKit = require('./canvaskit');

// Skia's own test environment would drop React Native's export conditions.
module.exports = class PhoneEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    await installCanvasKit(this.global);
  }
};
