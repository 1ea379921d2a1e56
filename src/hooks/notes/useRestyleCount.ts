import { useState } from 'react';

import { textOf, type Field } from '@/model/richText';

const BEYOND_LATIN = /[^\0-\u024f\u2010-\u2026]/;

/**
 * iOS ignores a change of style alone in text that it has set in a fallback font, such as emoji, or is composing. This
 * counts such changes, so that the input can be mounted afresh for each.
 */
export function useRestyleCount(field: Field): number {
  const [seen, setSeen] = useState({ spans: field.spans, count: 0 });
  if (seen.spans === field.spans) return seen.count;

  const text = textOf(field.spans);
  const isRestyled = text === textOf(seen.spans) && JSON.stringify(field.spans) !== JSON.stringify(seen.spans);
  const count = seen.count + (isRestyled && BEYOND_LATIN.test(text) ? 1 : 0);
  setSeen({ spans: field.spans, count });
  return count;
}
