import { render } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { createHand, pointsOf } from '@/engine/__tests__/hand';
import { radiusAt, unpackPressures } from '@/model';
import { TouchArea } from '../TouchArea';
import { glass } from './glass';

jest.mock('react-native-gesture-handler', () => require('./glass').library);
jest.mock('@/session', () => ({ feedLoop: (send, input) => send(input) }));

const WAYS = {
  android: [{}, { isProbeFirst: true }],
  ios: [{ keepsTypesApart: true }, { keepsTypesApart: true, isProbeFirst: true }],
};
const NORMAL = Platform.OS === 'ios' ? 0.24 : 0.4;

async function open(ways) {
  glass.reset(ways);
  const hand = createHand();
  await render(
    <TouchArea loop={hand.send}>
      <View />
    </TouchArea>,
  );
  return hand;
}

function restPalm(hand, id) {
  glass.down(id, 200, 400);
  glass.move(id, 220, 400);
  hand.wait(500);
}

function write(id, y) {
  glass.down(id, 50, y, NORMAL);
  glass.move(id, 90, y);
  glass.up(id);
}

const rows = (...ys) => ys.map((y) => [50, y, 90, y]);

beforeEach(() => jest.useFakeTimers());

describe.each(WAYS[Platform.OS])('with events as in %j', (ways) => {
  test('a stylus that joins the palm writes, again and again', async () => {
    const hand = await open(ways);
    restPalm(hand, 0);
    write(1, 50);
    glass.move(0, 300, 400);
    write(1, 80);
    glass.up(0);
    expect(hand.items().map(pointsOf)).toEqual(rows(50, 80));
  });

  test('a palm that the system cancels as the stylus nears leaves no mark', async () => {
    const hand = await open(ways);
    restPalm(hand, 0);
    glass.cancel();
    hand.wait(300);
    write(0, 50);
    hand.wait(1000);
    expect(hand.items().map(pointsOf)).toEqual(rows(50));
  });

  test('a stylus that the palm has joined can lift and land again', async () => {
    const hand = await open(ways);
    glass.down(0, 50, 50, NORMAL);
    restPalm(hand, 1);
    glass.move(0, 90, 50);
    glass.up(0);
    write(0, 80);
    expect(hand.items().map(pointsOf)).toEqual(rows(50, 80));
  });

  test('normal pressure gives the set width', async () => {
    const hand = await open(ways);
    restPalm(hand, 0);
    write(1, 50);
    const [{ pressures, width }] = hand.items();
    expect(unpackPressures(pressures).map((pressure) => 2 * radiusAt(width, pressure))).toEqual([width, width]);
  });

  test('a finger draws from the moment it lands, and two pinch', async () => {
    const hand = await open(ways);
    glass.down(0, 100, 100);
    expect(hand.router.ink.points).toEqual([100, 100]);
    glass.down(1, 200, 100);
    glass.move(1, 300, 100);
    expect([hand.router.camera.zoom, hand.heard]).toEqual([2, []]);
  });

  test("a cancelled stylus keeps its stroke, and a finger's is next", async () => {
    const hand = await open(ways);
    glass.down(0, 50, 50, NORMAL);
    glass.cancel();
    glass.down(0, 50, 80);
    glass.up(0);
    expect(hand.items().map(({ pressures }) => pressures !== null)).toEqual([true, false]);
  });
});

test('a touch that only the probe sees is the Pencil, even with no pressure', async () => {
  const hand = await open({ keepsTypesApart: true, hidesPressureBesidePalm: true });
  restPalm(hand, 0);
  write(1, 50);
  expect(hand.items().map(pointsOf)).toEqual(rows(50));
});

test('fingers still pinch where a failed probe never answers', async () => {
  const hand = await open({ failsUntilAllLift: true });
  glass.down(0, 100, 100);
  glass.down(1, 200, 100);
  jest.advanceTimersByTime(20);
  glass.move(1, 300, 100);
  expect(hand.router.camera.zoom).toBe(2);
});
