import type { RichBlock } from '@/types';

import { joinLines, lengthOf, splitLines } from './spans';

/** What one text input holds: a checklist item, or consecutive paragraphs joined by line breaks. */
export type Field = RichBlock & { readonly key: number };

/** An input lays out all of its text on every keystroke, so long prose is shared out between several. */
export const FIELD_LENGTH = 4000;

export const paragraphOf = (spans: RichBlock['spans']): RichBlock => ({ type: 'paragraph', checked: false, spans });

export const checkItemOf = (spans: RichBlock['spans'], checked = false): RichBlock => ({
  type: 'check',
  checked,
  spans,
});

/** Groups lines into the contents of inputs. */
export function groupBlocks(blocks: readonly RichBlock[]): RichBlock[] {
  const groups: RichBlock[][] = [];
  let room = 0;
  for (const block of blocks) {
    const length = lengthOf(block.spans) + 1;
    if (block.type === 'paragraph' && length <= room) {
      groups[groups.length - 1].push(block);
      room -= length;
    } else {
      groups.push([block]);
      room = block.type === 'paragraph' ? FIELD_LENGTH - length : 0;
    }
  }
  return groups.map((group) => ({ ...group[0], spans: joinLines(group.map((block) => block.spans)) }));
}

// Fields are immutable, so a keystroke splits only the one it changed.
const blocksByField = new WeakMap<RichBlock, readonly RichBlock[]>();

/** The lines of a field, as they are stored. */
export function blocksOf(field: RichBlock): readonly RichBlock[] {
  let blocks = blocksByField.get(field);
  if (!blocks) {
    blocks = splitLines(field.spans).map((spans) => ({ type: field.type, checked: field.checked, spans }));
    blocksByField.set(field, blocks);
  }
  return blocks;
}

export function bodyOf(fields: readonly Field[]): RichBlock[] {
  const body: RichBlock[] = [];
  for (const field of fields) for (const block of blocksOf(field)) body.push(block);
  return body;
}

/** The length of lines or fields, counting a line break after each. */
export const extentOf = (blocks: readonly RichBlock[]) =>
  blocks.reduce((sum, block) => sum + lengthOf(block.spans) + 1, 0);

/** Turns an offset into lines or fields, joined by line breaks, into an offset into one of them. */
export function locate(blocks: readonly RichBlock[], position: number): { index: number; offset: number } {
  let index = 0;
  let offset = position;
  while (index < blocks.length - 1 && offset > lengthOf(blocks[index].spans)) {
    offset -= lengthOf(blocks[index++].spans) + 1;
  }
  return { index, offset };
}
