import { PortalProvider } from '@gorhom/portal';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Profiler } from 'react';
import { BackHandler } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createDocument } from '@/engine';
import { unpackPoints } from '@/model';
import { PreferencesProvider } from '@/providers/PreferencesProvider';
import { pixelsOf } from '@/render/__tests__/studio';
import { BoardEditor } from '..';
import { glass } from '../touch/__tests__/glass';

let mockPicture;
const mockNotebook = { updateBoard: jest.fn() };

jest.mock('react-native-gesture-handler', () =>
  Object.setPrototypeOf(
    require('../touch/__tests__/glass').library,
    jest.requireActual('react-native-gesture-handler'),
  ),
);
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

const BOARD = {
  id: 'board',
  title: 'Plan',
  viewX: 0,
  viewY: 0,
  zoom: 1,
  background: 'white',
  pattern: 'plain',
  places: [],
};
const FRAME = { x: 0, y: 0, width: 300, height: 300 };
const nextFrames = () => act(() => jest.advanceTimersByTimeAsync(50));
const isInked = (x, y) => pixelsOf(300, (canvas) => canvas.drawPicture(mockPicture)).at(x, y)[0] < 128;

async function touch(action, ...spot) {
  await act(async () => glass[action](0, ...spot));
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

beforeEach(async () => {
  await AsyncStorage.clear();
  glass.reset();
  jest.useFakeTimers();
});

test('a finger draws on the canvas while React renders nothing', async () => {
  const { scene, onRender } = await openEditor();
  await touch('down', 50, 100);
  // Landing closes whatever the tray has open.
  onRender.mockClear();
  await touch('move', 150, 100);
  expect([isInked(100, 100), isInked(200, 100)]).toEqual([true, false]);
  expect(onRender).not.toHaveBeenCalled();

  await touch('move', 250, 100);
  await touch('up');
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
    await touch('down', 50, 100);
    await touch('up');
  }
  expect(impactAsync).toHaveBeenCalledTimes(2);
  expect(screen.getByText('1 selected')).toBeTruthy();
  await act(async () => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(screen.queryByText('1 selected')).toBeNull();
});

test('when a stylus and a finger take turns, the stylus always draws and the finger always pans', async () => {
  const { scene } = await openEditor();
  for (const pressure of [0.5, undefined, 0.5]) {
    await touch('down', 50, 100, pressure);
    await touch('move', 50, 180);
    await act(() => jest.advanceTimersByTimeAsync(200));
    await touch('up');
  }
  expect(scene.items().map(({ points }) => unpackPoints(points))).toEqual([
    [50, 100, 50, 180],
    [50, 20, 50, 100],
  ]);
});
