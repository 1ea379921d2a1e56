import { fallbacks, loadFontsBriefly, loadFontsFor, measureText, onFontArrival } from '..';
import { readFace } from '../faces';
import { serveTestFonts } from './loadTestFonts';

const measure = (text) => measureText({ text, fontSize: 20, wrap: 24, isCentered: false });
const arrived = jest.fn();
let requests;
let stopListening;

beforeEach(() => {
  serveTestFonts();
  requests = jest.spyOn(globalThis, 'fetch');
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});

afterEach(() => {
  stopListening?.();
  jest.useRealTimers();
});

async function listen() {
  stopListening = onFontArrival(arrived);
  await jest.advanceTimersByTimeAsync(100);
  arrived.mockClear();
}

test("text can be measured without the app's own faces, and is measured rightly once they come", async () => {
  readFace.mockRejectedValueOnce(new TypeError('Failed to fetch')).mockResolvedValueOnce(null);
  expect(await loadFontsFor([])).toBe(false);
  expect(measure('one\ntwo').height).toBeCloseTo(56);

  await listen();
  await jest.advanceTimersByTimeAsync(5000);
  expect(arrived).toHaveBeenCalledTimes(1);
  expect(measure('word '.repeat(45))).toEqual({ width: expect.closeTo(450, -2), height: expect.closeTo(140) });
});

test("nothing is asked for where the app's own faces have every letter", async () => {
  expect(await loadFontsFor(['it’s café', 'План'])).toBe(true);
  expect(requests).not.toHaveBeenCalled();
});

test.each([
  ['no answer', 'Բարեւ', () => Promise.reject(new TypeError('Failed to fetch'))],
  ['an error', 'გამარჯობა', async () => new Response('', { status: 404 })],
  ['a web page', 'שבוע', async () => new Response('<!doctype html>')],
])('a font that got %s is asked for until it comes, and is then announced', async (_, text, refuse) => {
  await listen();
  requests.mockImplementationOnce(refuse).mockImplementationOnce(refuse);
  expect(await loadFontsFor([text])).toBe(false);
  const without = measure(text);
  expect(fallbacks.styleFor(text).families).toEqual([]);

  await jest.advanceTimersByTimeAsync(10_000);
  expect(arrived).toHaveBeenCalledTimes(1);
  expect(measure(text)).not.toEqual(without);
  expect(fallbacks.styleFor(text).families).toHaveLength(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('a board waits a second for a slow font, and hears of it even if it came just before the board listened', async () => {
  const { promise, resolve } = Promise.withResolvers();
  requests.mockImplementationOnce((url) => promise.then(() => fetch(url)));
  const loading = loadFontsBriefly(['แผน']);
  await jest.advanceTimersByTimeAsync(1000);
  expect(await loading).toBe(false);

  resolve();
  expect(await loadFontsFor(['แผน'])).toBe(true);
  arrived.mockClear();
  stopListening = onFontArrival(arrived);
  await jest.advanceTimersByTimeAsync(100);
  expect(arrived).toHaveBeenCalledTimes(1);
});
