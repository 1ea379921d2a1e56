// Accents, Hebrew and Arabic vowel points, and variation selectors. Indic and Thai vowel signs are letters, and stay.
const OPTIONAL_MARKS =
  /[\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\ufe00-\ufe0f]/g;
// Soft hyphens, zero-width spaces and direction marks.
const INVISIBLES = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
const SINGLE_QUOTES = /[‘’‚‛‹›ʼ′]/g;
const DOUBLE_QUOTES = /[“”„‟«»]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const PLAIN_FORMS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ħ: 'h', ı: 'i', æ: 'ae', œ: 'oe' };
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Lower case in any script, with ß as ss and a final sigma as any other. */
export function foldCase(text: string): string {
  return text.toLowerCase().replace(/ß/g, 'ss').replace(/ς/g, 'σ');
}

/** What search compares: no case or accents, plain spaces, quotes and dashes, and nothing that SQLite would cut or mangle. */
export function foldText(text: string): string {
  const spaced = text.replace(/[\0\t\n\r]/g, ' ');
  if (!/[^ -~]/.test(spaced)) return spaced.toLowerCase();
  return foldCase(spaced.replace(SURROGATES, (units) => (units.length === 2 ? units : '\ufffd')).normalize('NFKD'))
    .replace(OPTIONAL_MARKS, '')
    .replace(INVISIBLES, '')
    .replace(SINGLE_QUOTES, "'")
    .replace(DOUBLE_QUOTES, '"')
    .replace(DASHES, '-')
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter]);
}

/** The folded words that a query asks for, each once and without quotes round it. */
export function searchWords(query: string): string[] {
  const words = foldText(query).match(/\S+/g) ?? [];
  return [...new Set(words.map((word) => word.replace(/^["']|["']$/g, '') || word))];
}
