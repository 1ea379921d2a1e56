/** XML refuses these even when they are escaped. */
const NOT_TEXT = /[\0-\b\v\f\x0e-\x1f\uFFFE\uFFFF]|\p{Cs}/gu;

/** Text that stays text in HTML and SVG. */
export function escapeMarkup(text: string) {
  return text.replace(NOT_TEXT, ' ').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
