import { Skia } from '@shopify/react-native-skia';

const MAKERS = ['makeImageSnapshot', 'finishRecordingAsPicture', 'detach'];
const CANVAS_GIVERS = ['getCanvas', 'beginRecording'];

/** What has been made and not yet disposed. */
export const undisposed = new Set();

function afterCall(owner, name, takeResult) {
  const original = owner[name]?.bind(owner);
  if (original) owner[name] = (...args) => takeResult(original(...args));
}

function forbid(object) {
  const refuse = () => {
    throw new Error(`A ${object.__typename__} was used after it was disposed`);
  };
  Object.defineProperties(object, { ref: { get: refuse }, dispose: { value: refuse } });
}

function watch(object) {
  const canvases = [];
  undisposed.add(object);
  for (const name of MAKERS) afterCall(object, name, watch);
  for (const name of CANVAS_GIVERS) afterCall(object, name, (canvas) => canvases[canvases.push(canvas) - 1]);
  afterCall(object, 'dispose', () => {
    undisposed.delete(object);
    [object, ...canvases].forEach(forbid);
  });
  return object;
}

/** Makes Skia's objects throw once they are disposed, as they do on a phone. */
export function makeSkiaStrict() {
  afterCall(Skia, 'Paint', watch);
  afterCall(Skia, 'PictureRecorder', watch);
  afterCall(Skia.Surface, 'Make', watch);
  afterCall(Skia.PathBuilder, 'Make', watch);
}
