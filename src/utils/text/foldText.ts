// Accents, Hebrew and Arabic vowel points, and variation selectors. Indic and Thai vowel signs are letters, and stay.
const OPTIONAL_MARKS =
  /[\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\ufe00-\ufe0f]/g;
const PLAIN_FORMS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ħ: 'h', ı: 'i', æ: 'ae', œ: 'oe', '’': "'" };
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Lower case in any script, with ß as ss and a final sigma as any other. */
export function foldCase(text: string): string {
  return text.toLowerCase().replace(/ß/g, 'ss').replace(/ς/g, 'σ');
}

/** What search compares: no case, no accents, and nothing that SQLite would cut or mangle. */
export function foldText(text: string): string {
  const spaced = text.replace(/[\0\t\n\r]/g, ' ');
  if (!/[^ -~]/.test(spaced)) return spaced.toLowerCase();
  return foldCase(spaced.replace(SURROGATES, (units) => (units.length === 2 ? units : '\ufffd')).normalize('NFKD'))
    .replace(OPTIONAL_MARKS, '')
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter]);
}

export function foldQuery(query: string): string {
  return foldText(query).trim();
}
