import type { RichBlock, Span } from '@/types';

import { spanStyle } from '../spanStyle';

const lookOf = ({ bold, italic, underline }: Span) => `${bold ? 'b' : ''}${italic ? 'i' : ''}${underline ? 'u' : ''}`;

function createLine(spans: readonly Span[]) {
  const line = document.createElement('div');
  line.dir = 'auto';
  if (spans.length === 0) line.append(document.createElement('br'));
  for (const span of spans) {
    const element = line.appendChild(document.createElement('span'));
    element.dataset.look = lookOf(span);
    Object.assign(element.style, spanStyle(span));
    element.textContent = span.text;
  }
  return line;
}

function showsSpan(node: Node, span: Span) {
  if (!(node instanceof HTMLElement) || node.dataset.look !== lookOf(span)) return false;
  return node.childElementCount === 0 && node.textContent === span.text;
}

function showsLine(node: Node, spans: readonly Span[]) {
  const { childNodes } = node;
  if (node.nodeName !== 'DIV' || childNodes.length !== Math.max(1, spans.length)) return false;
  if (spans.length === 0) return childNodes[0].nodeName === 'BR';
  return spans.every((span, index) => showsSpan(childNodes[index], span));
}

/**
 * Makes the element show one `div` for each line, and tells whether it had to change anything. A line that the browser
 * has already edited correctly is left alone, which keeps its caret and spelling marks.
 */
export function paintLines(root: HTMLElement, lines: readonly RichBlock[]): boolean {
  const nodes = Array.from(root.childNodes);
  let changed = nodes.length > lines.length;
  nodes.slice(lines.length).forEach((node) => node.remove());
  lines.forEach(({ spans }, index) => {
    const node = nodes[index];
    if (node && showsLine(node, spans)) return;
    if (node) node.replaceWith(createLine(spans));
    else root.append(createLine(spans));
    changed = true;
  });
  return changed;
}

export const readLines = (root: HTMLElement) => Array.from(root.childNodes, (line) => line.textContent).join('\n');
