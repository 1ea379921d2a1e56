/** The editor's rules over the plainest possible data: lines of single characters, and a selection of [line, column]. */
const MARKS = ['bold', 'italic', 'underline'];
const plain = { bold: false, italic: false, underline: false };
const marksOnly = ({ bold, italic, underline }) => ({ bold, italic, underline });
const charsOf = (text, marks) => text.split('').map((char) => ({ char, ...marksOnly(marks) }));

export const explode = (body) =>
  body.map(({ type, checked, spans }) => ({ type, checked, chars: spans.flatMap((span) => charsOf(span.text, span)) }));

export class Reference {
  from = [0, 0];
  to = [0, 0];
  chosen = null;

  constructor(body) {
    this.lines = explode(body);
  }

  select(from, to) {
    if (String([from, to]) !== String([this.from, this.to])) this.chosen = null;
    Object.assign(this, { from, to });
  }

  selected() {
    const [[first, start], [last, end]] = [this.from, this.to];
    return this.lines.flatMap(({ chars }, line) =>
      line < first || line > last ? [] : chars.slice(line === first ? start : 0, line === last ? end : undefined),
    );
  }

  marks() {
    const selected = this.selected();
    if (selected.length > 0) return Object.fromEntries(MARKS.map((mark) => [mark, selected.every((c) => c[mark])]));
    const { chars } = this.lines[this.from[0]];
    return this.chosen ?? marksOnly(chars[this.from[1] - 1] ?? chars[this.from[1]] ?? plain);
  }

  type(text) {
    const [[first, start], [last, end]] = [this.from, this.to];
    if (text === '' && first === last && start === end) return;
    const [replaced] = this.selected();
    const marks = marksOnly(replaced ?? this.marks());
    this.chosen = text.endsWith('\n') ? (this.chosen ?? marks) : replaced && text !== '' ? this.chosen : null;

    const { type, checked, chars } = this.lines[first];
    if (type === 'check' && chars.length === 0 && text === '\n') {
      this.lines[first] = { type: 'paragraph', checked: false, chars };
      return;
    }
    const rest = this.lines[last].chars.slice(end);
    const added = text.split('\n').map((part) => ({ type, checked: false, chars: charsOf(part, marks) }));
    added[0].chars.unshift(...chars.slice(0, start));
    this.from = this.to = [first + added.length - 1, added.at(-1).chars.length];
    added.at(-1).chars.push(...rest);
    added.at(start === 0 && rest.length > 0 ? -1 : 0).checked = checked;
    this.lines.splice(first, last - first + 1, ...added);
  }

  joinWithNext(line) {
    if (line < 0 || line + 1 >= this.lines.length) return;
    this.from = this.to = [line, this.lines[line].chars.length];
    this.lines[line].chars.push(...this.lines.splice(line + 1, 1)[0].chars);
    this.chosen = null;
  }

  backspaceAtLineStart() {
    const [line] = this.from;
    if (this.lines[line].type === 'check') Object.assign(this.lines[line], { type: 'paragraph', checked: false });
    else this.joinWithNext(line - 1);
  }

  toggleMark(mark) {
    const marks = this.marks();
    const selected = this.selected();
    if (selected.length === 0) this.chosen = { ...marks, [mark]: !marks[mark] };
    for (const char of selected) char[mark] = !marks[mark];
  }

  toggleChecklist() {
    const [first] = this.from;
    const last = this.to[0] > first && this.to[1] === 0 ? this.to[0] - 1 : this.to[0];
    for (const line of this.lines.slice(first, last + 1)) {
      Object.assign(line, { type: line.type === 'check' ? 'paragraph' : 'check', checked: false });
    }
    if (this.to[0] > first) this.from = this.to;
  }

  toggleTick(line) {
    if (this.lines[line].type === 'check') this.lines[line].checked = !this.lines[line].checked;
  }
}
