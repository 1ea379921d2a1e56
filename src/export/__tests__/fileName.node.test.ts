import * as fc from 'fast-check';
import { safeFileName } from '../fileName';

test.each([
  ['1/2: plan?', '1-2 plan'],
  ['Trip 👨‍👩‍👧', 'Trip 👨‍👩‍👧'],
  ['../../notes', '-..-notes'],
  ['.hidden. ', 'hidden'],
  ['???', 'Untitled'],
  ['con', 'con_'],
  ['Contract', 'Contract'],
  ['photo\u202Egnp.exe', 'photo gnp.exe'],
  ['👨‍👩‍👧'.repeat(25), '👨‍👩‍👧'.repeat(8)],
  ['a'.repeat(200), 'a'.repeat(150)],
])('%s is saved as %s', (title, name) => {
  expect(safeFileName(title)).toBe(name);
});

test('any title gives one short, visible path segment that a URI can carry', async () => {
  const unit = fc.oneof(fc.string({ unit: 'binary', maxLength: 3 }), fc.constantFrom(...'/\\. :%#\n\0한é', '\ud83d'));
  await fc.assert(
    fc.property(fc.string({ unit, maxLength: 200, size: 'max' }), (title) => {
      const name = safeFileName(title);
      expect(name).toMatch(/^[^/\\:*?"<>|%#\0-\x1f]+$/);
      expect(name).not.toMatch(/^[. ]|[. ]$/);
      expect(Buffer.byteLength(`${name} (99).png`.normalize('NFD'))).toBeLessThan(255);
      expect(decodeURIComponent(encodeURIComponent(name))).toBe(name);
    }),
    { numRuns: 300 },
  );
});
