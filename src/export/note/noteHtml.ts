import { PLAIN_INK } from '@/constants';
import { NOTE_FONT_SIZE, NOTE_LINE_HEIGHT, NOTE_WIDTH, type NoteContent } from '@/render/snapshot';
import { isRightToLeft } from '@/render/text';
import type { Paper, RichBlock, Span } from '@/types';
import { inkOnPaper } from '@/model/ink';
import { escapeMarkup } from '../markup';
import { A4 } from '../pages/a4';
import { printDocument } from './printDocument';

export const NOTE_MARGIN = 56;

/** A printed line holds as many ems as a line of the note's image, so the image's height tells the page count. */
export const POINTS_PER_UNIT = (A4.width - 2 * NOTE_MARGIN) / NOTE_WIDTH;
export const NOTE_PAGE_HEIGHT = (A4.height - 2 * NOTE_MARGIN) / POINTS_PER_UNIT;

// U+FE0E keeps a phone from printing the ticked box as an emoji.
const BOXES = { open: '☐', ticked: '☑\uFE0E' };

const css = (
  ink: string,
) => `body{color:${ink};font-size:${NOTE_FONT_SIZE * POINTS_PER_UNIT}pt;line-height:${NOTE_LINE_HEIGHT}}
h1,p{margin:0;white-space:pre-wrap;overflow-wrap:anywhere;min-width:0}
h1{font-size:1.75em;line-height:1.3;margin-bottom:.36em;break-after:avoid}
p{min-height:${NOTE_LINE_HEIGHT}em}
div{display:flex}
div>span{flex:none;width:1.6em}`;

const textOf = (block: RichBlock) => block.spans.map((span) => span.text).join('');
const directionOf = (text: string) => `dir="${isRightToLeft(text) ? 'rtl' : 'ltr'}"`;

function spanHtml({ text, bold, italic, underline }: Span) {
  const tags = [bold && 'b', italic && 'i', underline && 'u'].filter(Boolean);
  return tags.reduce<string>((inner, tag) => `<${tag}>${inner}</${tag}>`, escapeMarkup(text));
}

function blockHtml(block: RichBlock) {
  const direction = directionOf(textOf(block));
  const paragraph = `<p ${direction}>${block.spans.map(spanHtml).join('')}</p>`;
  if (block.type === 'paragraph') return paragraph;
  return `<div ${direction}><span>${block.checked ? BOXES.ticked : BOXES.open}</span>${paragraph}</div>`;
}

/** Blank lines at the end would pad the image and could print a blank page. */
export function withoutTrailingBlanks(body: readonly RichBlock[]) {
  let end = body.length;
  while (end > 0 && body[end - 1].type === 'paragraph' && textOf(body[end - 1]).trim() === '') end--;
  return body.slice(0, end);
}

/** `name` is the document's title, which an untitled note has too. */
export function noteHtml(name: string, { title, body }: NoteContent, paper: Paper) {
  const heading = title.trim() === '' ? '' : `<h1 ${directionOf(title)}>${escapeMarkup(title)}</h1>`;
  return printDocument({
    title: name,
    margin: NOTE_MARGIN,
    paper,
    text: title + body.map(textOf).join(''),
    css: css(inkOnPaper(PLAIN_INK, paper)),
    body: heading + body.map(blockHtml).join('\n'),
  });
}
