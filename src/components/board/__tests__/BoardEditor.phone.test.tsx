import { PortalProvider } from '@gorhom/portal';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Profiler } from 'react';
import { BackHandler, Platform } from 'react-native';
import { GestureHandlerRootView, PointerType, State } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createDocument } from '@/engine';
import { unpackPoints, unpackPressures } from '@/model';
import { PreferencesProvider } from '@/providers/PreferencesProvider';
import { pixelsOf } from '@/render/__tests__/studio';
import { BoardEditor } from '..';

let mockGesture;
let mockPicture;
const mockNotebook = { updateBoard: jest.fn() };

jest.mock('react-native-gesture-handler', () => ({
  __proto__: jest.requireActual('react-native-gesture-handler'),
  usePanGesture: (config) => (mockGesture = config),
  GestureDetector: ({ children }) => children,
}));
jest.mock('@/render/live/showStage', () => ({
  showStage: (stage) => (mockPicture = require('@/render').recordFrame(stage)),
}));
jest.mock('@shopify/react-native-skia', () => ({
  ...require('../../../../jest/skia'),
  Canvas: () => null,
  useCanvasRef: () => ({ current: { getNativeId: () => 1 } }),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-haptics', () => ({ ImpactFeedbackStyle: {}, impactAsync: jest.fn(async () => {}) }));
jest.mock('@/providers/NotebookProvider', () => ({ useNotebook: () => mockNotebook }));
jest.mock('@/components/export', () => ({ ExportSheet: () => null }));
jest.mock('@/hooks/export', () => ({ useThumbnailRefresh: () => () => {} }));

const BOARD = { id: 'board', title: 'Plan', viewX: 0, viewY: 0, zoom: 1, background: 'white' };
const FRAME = { x: 0, y: 0, width: 300, height: 300 };
const nextFrames = () => act(() => jest.advanceTimersByTimeAsync(50));
const isInked = (x, y) => pixelsOf(300, (canvas) => canvas.drawPicture(mockPicture)).at(x, y)[0] < 128;

let reportedType = PointerType.OTHER;

async function touch(callback, x, y, state = State.ACTIVE) {
  const touches = [{ id: 0, x, y }];
  const event = { changedTouches: touches, allTouches: touches, pointerType: reportedType, state };
  await act(async () => mockGesture[callback](event));
  await nextFrames();
}

/** In the gesture handler's native order: Android sends the touch before it reads the pointer's type. */
async function land(x, y, pointerType = PointerType.TOUCH) {
  if (Platform.OS === 'ios') reportedType = pointerType;
  await touch('onTouchesDown', x, y, Platform.OS === 'ios' ? State.BEGAN : State.UNDETERMINED);
  reportedType = pointerType;
  await act(async () => mockGesture.onBegin({ pointerType }));
  await nextFrames();
}

async function openEditor() {
  const document = createDocument([]);
  const onRender = jest.fn();
  await render(
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={{ frame: FRAME, insets: { top: 0, left: 0, right: 0, bottom: 0 } }}>
        <PreferencesProvider>
          <PortalProvider>
            <Profiler id="editor" onRender={onRender}>
              <BoardEditor board={BOARD} document={document} onUpdate={() => {}} onBack={() => {}} />
            </Profiler>
          </PortalProvider>
        </PreferencesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  await nextFrames();
  for (const view of screen.container.queryAll(({ props }) => props.onLayout)) {
    await fireEvent(view, 'layout', { nativeEvent: { layout: FRAME } });
  }
  await nextFrames();
  return { scene: document.scene, onRender };
}

beforeEach(() => jest.useFakeTimers());

test('a finger draws on the canvas while React renders nothing', async () => {
  const { scene, onRender } = await openEditor();
  onRender.mockClear();
  await land(50, 100);
  await touch('onTouchesMove', 150, 100);
  expect([isInked(100, 100), isInked(200, 100)]).toEqual([true, false]);
  expect(onRender).not.toHaveBeenCalled();

  await touch('onTouchesUp', 250, 100);
  expect(scene.items().map(({ points }) => unpackPoints(points))).toEqual([[50, 100, 150, 100, 250, 100]]);
  expect(isInked(200, 100)).toBe(true);
  expect(screen.getByLabelText('Board canvas, 1 items')).toBeTruthy();
});

test('a tool change is felt, and back ends a selection before it leaves', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove() {} });
  await openEditor();
  for (const tool of ['Pen', 'Select']) {
    await fireEvent.press(screen.getByLabelText(tool));
    await nextFrames();
    await land(50, 100);
    await touch('onTouchesUp', 50, 100);
  }
  expect(impactAsync).toHaveBeenCalledTimes(2);
  expect(screen.getByText('1 selected')).toBeTruthy();
  await act(async () => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(screen.queryByText('1 selected')).toBeNull();
});

test("a stylus's pressure is kept, and Android's −1 for none is not", async () => {
  const { scene } = await openEditor();
  await land(50, 100, PointerType.STYLUS);
  for (const [x, pressure] of [
    [60, -1],
    [70, 0.8],
  ]) {
    await touch('onTouchesMove', x, 100);
    mockGesture.onUpdate({ stylusData: { pressure } });
  }
  await touch('onTouchesUp', 70, 100);
  expect(unpackPressures(scene.items()[0].pressures)).toEqual([0.8, 0.8, 0.8]);
  expect(screen.getByLabelText('Draw with finger')).not.toBeSelected();
});

test('when a stylus and a finger take turns, the stylus always draws and the finger always pans', async () => {
  const { scene } = await openEditor();
  for (const pointerType of [PointerType.STYLUS, PointerType.TOUCH, PointerType.STYLUS]) {
    await land(50, 100, pointerType);
    await touch('onTouchesMove', 50, 140);
    await act(() => jest.advanceTimersByTimeAsync(200));
    await touch('onTouchesUp', 50, 140);
  }
  expect(scene.items().map(({ points }) => unpackPoints(points))).toEqual([
    [50, 100, 50, 140],
    [50, 60, 50, 100],
  ]);
});
