export const frameOf = ({ x, y, w, h }) => [x, y, w, h];
export const endsOf = ({ x, y, w, h }) => [x, y, x + w, y + h].map((value) => Math.round(value) + 0);
export const selectedKinds = (hand) => hand.editor.state().selected.map((item) => item.kind);
/** The item as it is on the board now. */
export const now = (hand, { id }) => hand.document.scene.get(id);

export function erase(hand, ...path) {
  hand.editor.choose({ tool: 'eraser' });
  hand.stroke(path);
}

export function type(hand, at, ...texts) {
  hand.editor.choose({ tool: 'text' });
  hand.tap(at);
  texts.forEach((text) => hand.editor.setText(text));
  return now(hand, hand.editor.state().draft);
}

export function select(hand, at) {
  hand.editor.choose({ tool: 'select' });
  hand.tap(at);
}
