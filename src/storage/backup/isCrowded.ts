const LONG_LINE = 2 ** 20;
/** The densest real record, a note of blank lines, takes 21. */
const CHARACTERS_PER_VALUE = 12;
const [QUOTE, BACKSLASH, BRACE, BRACKET] = [...'"\\{['].map((character) => character.charCodeAt(0));

/** Whether a line of JSON opens so many objects and lists that just parsing it would take many times its size. */
export function isCrowded(json: string): boolean {
  if (json.length < LONG_LINE) return false;
  let allowed = json.length / CHARACTERS_PER_VALUE;
  let isInText = false;
  for (let index = 0; index < json.length && allowed >= 0; index++) {
    const code = json.charCodeAt(index);
    if (code === BACKSLASH) index++;
    else if (code === QUOTE) isInText = !isInText;
    else if (!isInText && (code === BRACE || code === BRACKET)) allowed--;
  }
  return allowed < 0;
}
