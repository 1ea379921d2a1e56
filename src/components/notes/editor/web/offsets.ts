import type { TextRange } from '@/model/richText';

const lengthOfNode = (node: Node) => node.textContent?.length ?? 0;

function offsetOf(root: HTMLElement, container: Node, offsetInContainer: number): number {
  let offset = 0;
  for (const [index, line] of Array.from(root.childNodes).entries()) {
    if (container === root && index === offsetInContainer) return offset;
    if (line.contains(container)) {
      const before = document.createRange();
      before.setStart(line, 0);
      before.setEnd(container, offsetInContainer);
      return offset + before.toString().length;
    }
    offset += lengthOfNode(line) + 1;
  }
  return Math.max(0, offset - 1);
}

function pointAt(root: HTMLElement, position: number): [Node, number] {
  let offset = position;
  for (const line of Array.from(root.childNodes)) {
    if (offset <= lengthOfNode(line)) {
      const texts = document.createTreeWalker(line, NodeFilter.SHOW_TEXT);
      for (let text = texts.nextNode(); text; text = texts.nextNode()) {
        if (offset <= lengthOfNode(text)) return [text, offset];
        offset -= lengthOfNode(text);
      }
      return [line, 0];
    }
    offset -= lengthOfNode(line) + 1;
  }
  return [root, root.childNodes.length];
}

/** Null when the range is not inside the element. */
export function toTextRange(root: HTMLElement, range: AbstractRange | undefined): TextRange | null {
  if (!range || !root.contains(range.startContainer) || !root.contains(range.endContainer)) return null;
  return {
    start: offsetOf(root, range.startContainer, range.startOffset),
    end: offsetOf(root, range.endContainer, range.endOffset),
  };
}

function selectedRange() {
  const selection = document.getSelection();
  return selection?.rangeCount ? selection.getRangeAt(0) : undefined;
}

export const readSelection = (root: HTMLElement) => toTextRange(root, selectedRange());

export function writeSelection(root: HTMLElement, { start, end }: TextRange) {
  const current = readSelection(root);
  if (current?.start === start && current.end === end) return;
  document.getSelection()?.setBaseAndExtent(...pointAt(root, start), ...pointAt(root, end));
}

/** Where the selection ends on screen. An empty line has no text to measure, so its box stands in. */
export function caretBox(): DOMRect | undefined {
  const range = selectedRange();
  const line = range?.endContainer instanceof Element ? range.endContainer : undefined;
  return Array.from(range?.getClientRects() ?? []).at(-1) ?? line?.getBoundingClientRect();
}
