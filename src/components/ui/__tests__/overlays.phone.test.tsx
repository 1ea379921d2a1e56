import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nManager, Platform, processColor, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Button, Menu, OverlayHost, TapShield } from '..';
import { PaperGrain } from '../primitives/PaperGrain';

const HIDDEN_TOO = { includeHiddenElements: true };
const styleOf = (view) => StyleSheet.flatten(view.props.style) ?? {};
const lineOf = (view) => (view ? [view, ...lineOf(view.parent)] : []);
const shield = () => screen.getByTestId('tap-shield', HIDDEN_TOO);
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

/** What gesture-handler asks of a view on Android before it stops looking underneath. */
const stopsGestures = (view) =>
  view.props.collapsable === false &&
  Boolean(processColor(styleOf(view).backgroundColor)) &&
  (view.props.pointerEvents ?? 'auto') === 'auto';

function Sample() {
  const [anchor, setAnchor] = useState(null);
  const [isTyping, setIsTyping] = useState(true);
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <TapShield>
        <OverlayHost>
          <Button label="More" onPress={() => setAnchor('header')} />
          <Button label="Undo" onPress={() => setIsTyping(false)} />
          {isTyping && <Button label="Done" onPress={() => setIsTyping(false)} />}
          <Menu anchor={anchor} items={[{ label: 'Rename', onPress() {} }]} onClose={() => setAnchor(null)} />
        </OverlayHost>
      </TapShield>
    </SafeAreaInsetsContext>
  );
}

async function press(label, pageX = 100, pageY = 200) {
  const target = screen.getByText(label);
  lineOf(target).forEach((view) => view.props.onStartShouldSetResponderCapture?.({ nativeEvent: { pageX, pageY } }));
  await fireEvent.press(target);
}

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  await wait(1000);
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the pressed spot is shielded for a moment when a menu opens, and again when it closes', async () => {
  await render(<Sample />);
  await press('More', 300, 40);
  expect(styleOf(shield())).toMatchObject({ left: 268, top: 8, width: 64, height: 64 });
  expect(stopsGestures(shield())).toBe(true);
  await wait(550);
  await press('Rename', 200, 100);
  await wait(550);
  expect(styleOf(shield())).toMatchObject({ left: 168, top: 68 });
  await wait(50);
  expect(styleOf(shield()).display).toBe('none');
});

test.each([
  ['Done', 'that goes is', undefined],
  ['Undo', 'that stays is not', 'none'],
])('%s: the place of a control %s shielded', async (label, _, display) => {
  await render(<Sample />);
  await press(label);
  expect(styleOf(shield()).display).toBe(display);
});

test('a tap outside a menu is kept from the gestures under it', async () => {
  await render(<Sample />);
  await press('More');
  expect(lineOf(screen.getByLabelText('Close')).some(stopsGestures)).toBe(true);
});

test('on a right-to-left phone a menu is placed left to right, under its mirrored button, and reads right to left', async () => {
  jest.replaceProperty(I18nManager, 'isRTL', true);
  await render(<Sample />);
  await press('More');
  const placing = (view) => lineOf(view).flatMap((each) => styleOf(each).direction ?? styleOf(each).left ?? []);
  expect(placing(screen.getByText('Rename'))).toEqual(['rtl', 8, 'ltr']);
  expect(placing(shield())).toEqual([68, 'ltr']);
});

test('the grain covers its card, on Android with plain images that share one bitmap', async () => {
  await render(<PaperGrain />);
  await act(() => screen.root.props.onLayout?.({ nativeEvent: { layout: { width: 340, height: 130 } } }));
  const modes = screen.root.children.map((image) => image.props.resizeMode);
  expect(modes).toEqual(Platform.OS === 'android' ? Array(6).fill(undefined) : ['repeat']);
});
