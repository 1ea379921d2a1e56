const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
module.exports = {
  ...require('@shopify/react-native-skia/lib/commonjs/skia/types'),
  Skia: JsiSkApi(globalThis.CanvasKit),
};
