import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { continuesStyle, findChange, textOf, type Field } from '@/model/richText';

/** Long enough for the native input to be sent both texts. */
const RESTYLE_MS = 50;
const BEYOND_LATIN = /[^\0-\u024f\u2010-\u2026]/;
const COMPOSED_SCRIPTS = /[\u1100-\u11ff\u3040-\u9fff\uac00-\ud7ff]/;

/**
 * Where iOS has set text in a fallback font, such as emoji, it takes new styles only together with new text. This is
 * true for a moment after an edit that it would show wrongly, during which the input is given a text that differs.
 */
export function useIsRestyling({ spans }: Field): boolean {
  const [seen, setSeen] = useState({ spans, isOwed: false, isRestyling: false });

  if (Platform.OS === 'ios' && seen.spans !== spans) {
    const text = textOf(spans);
    const { start, end, text: typed } = findChange(textOf(seen.spans), text);
    const isOwed = seen.isOwed || (BEYOND_LATIN.test(text) && !continuesStyle(seen.spans, spans));
    // New text would break off a word that is being composed.
    const mustWait = COMPOSED_SCRIPTS.test(text) && (start < end || /[^\s。、.,]/.test(typed));
    setSeen({ spans, isOwed: isOwed && mustWait, isRestyling: seen.isRestyling || (isOwed && !mustWait) });
  }

  useEffect(() => {
    if (!seen.isRestyling) return;
    const timer = setTimeout(() => setSeen((last) => ({ ...last, isRestyling: false })), RESTYLE_MS);
    return () => clearTimeout(timer);
  }, [seen]);

  return seen.isRestyling;
}
