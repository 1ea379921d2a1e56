import { isText, kindOf, remeasured, shiftBy, type BoardItem } from '@/model';
import { linesOf, measureText, TEXT_LINE_HEIGHT } from '@/render/text';
import { legibleScaleOf, ROOM } from './a4';

/** A text too tall to be legible on one page, as several texts that look the same together. Other items stay whole. */
export function inPageLengths(item: BoardItem): BoardItem[] {
  const block = isText(item) && kindOf(item).text(item);
  if (!block || block.h * legibleScaleOf(block.fontSize) <= ROOM.long || block.text.trim() === '') return [item];

  const lineHeight = block.fontSize * TEXT_LINE_HEIGHT;
  const rows = Math.round(block.h / lineHeight);
  const partCount = Math.ceil(rows / Math.floor(ROOM.long / legibleScaleOf(block.fontSize) / lineHeight));
  let end = 0;
  const lines = linesOf(block).map(({ text, left, baseline }) => {
    const start = block.text.indexOf(text, end);
    end = start + text.length;
    return { start, end, left, row: Math.floor(baseline / TEXT_LINE_HEIGHT) };
  });

  return Array.from({ length: partCount }, (_, part) =>
    lines.filter(({ row }) => Math.floor((row * partCount) / rows) === part),
  )
    .filter((own) => own.length > 0)
    .map((own) => {
      const part = remeasured({ ...item, text: block.text.slice(own[0].start, own[own.length - 1].end) }, measureText);
      const left = Math.min(...own.map((line) => line.left));
      return kindOf(part).place(part, shiftBy(left * block.fontSize, own[0].row * lineHeight));
    });
}
