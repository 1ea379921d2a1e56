const fs = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { ROOT } = require('../lib/run');
const { checkWorklets } = require('../lib/worklets/check');

test("everything that the app's worklets call is itself a worklet", () => {
  const { worklets, faults } = checkWorklets(ROOT);
  expect(faults).toEqual([]);
  expect(worklets).toBeGreaterThan(0);
});

describe('the worklet check', () => {
  const LIBRARY = {
    'maths/half.ts': `export function half(n: number) { 'worklet'; return n / 2; }`,
    'maths/twice.ts': `export const twice = (n: number) => n * 2;`,
    'maths/index.ts': `export { twice as double } from './twice'; export * from './half';`,
  };
  const IMPORTS = `
    import { colord } from 'colord';
    import { useAnimatedStyle, withTiming } from 'react-native-reanimated';
    import { scheduleOnRN } from 'react-native-worklets';
    import { double, half } from '@/maths';
    import * as maths from './maths';`;
  const worklet = (body) => `export function run() { 'worklet'; ${body} }`;

  function faultsOf(source) {
    const project = fs.mkdtempSync(path.join(tmpdir(), 'notebook-worklets-'));
    fs.mkdirSync(path.join(project, 'src/maths'), { recursive: true });
    for (const [name, text] of Object.entries({ ...LIBRARY, 'sample.ts': IMPORTS + source })) {
      fs.writeFileSync(path.join(project, 'src', name), text);
    }
    const { faults } = checkWorklets(project);
    fs.rmSync(project, { recursive: true });
    return faults;
  }

  test.each([
    ['a worklet behind a barrel', worklet('return half(maths.half(1));')],
    ['a function handed back to the JS thread', worklet('scheduleOnRN(double, 1);')],
    ["Reanimated's own functions", worklet('return withTiming(1);')],
    ['a shared value', `export const useX = (x) => useAnimatedStyle(() => ({ left: x.get() }));`],
    ['a table of worklets', `const steps = { half }; ${worklet('return steps[String(1)](1);')}`],
    ['a later worklet, from a hook', `const useX = () => useAnimatedStyle(() => run()); ${worklet('return {};')}`],
  ])('accepts %s', (_, source) => {
    expect(faultsOf(source)).toEqual([]);
  });

  test.each([
    ['a plain function in the file', `function one() { return 1; } ${worklet('return one();')}`, 'uses one'],
    ['a plain function behind a barrel', worklet('return double(1);'), 'uses double'],
    ['a plain function in a namespace', worklet('return maths.double(1);'), 'uses maths.double'],
    ['a plain function as a callback', worklet('return [1].map(double);'), 'uses double'],
    ['a plain function in a table', `const steps = { half, double }; ${worklet('steps[String(1)](1);')}`, 'uses steps'],
    ['a class', `class Box {} ${worklet('return new Box();')}`, 'uses Box'],
    ['a plain package', worklet(`return colord('red');`), 'calls colord of colord'],
    ['an unmarked worklet', `const useX = () => useAnimatedStyle(() => ({ left: double(1) }));`, 'uses double'],
    ['a prop', `const useX = ({ onMove }) => useAnimatedStyle(() => onMove?.());`, 'calls onMove'],
    ["a prop's method", `const useX = (editor) => useAnimatedStyle(() => editor.commit());`, 'calls editor.commit'],
    ['a worklet declared later', `${worklet('late();')} function late() { 'worklet'; }`, 'captures late before'],
    ['a constant declared later', `${worklet('return LATE;')} const LATE = [1];`, 'captures LATE before'],
  ])('catches %s', (_, source, fault) => {
    expect(faultsOf(source)).toContainEqual(expect.stringContaining(`sample.ts: a worklet ${fault}`));
  });
});
