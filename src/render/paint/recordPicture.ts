import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import type { Work } from '@/utils/tasks';

// A picture drops what lies outside its bounds.
const EVERYWHERE = { x: -1e8, y: -1e8, width: 2e8, height: 2e8 };

export function recordPicture(draw: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording(EVERYWHERE));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

export function* recordInSteps(draw: (canvas: SkCanvas) => Work): Work<SkPicture> {
  const recorder = Skia.PictureRecorder();
  try {
    yield* draw(recorder.beginRecording(EVERYWHERE));
    return recorder.finishRecordingAsPicture();
  } finally {
    recorder.dispose();
  }
}
