import { PAPER_COLORS } from '@/constants';
import { fallbacks } from '@/render/text';
import type { Paper } from '@/types';
import { escapeMarkup } from '../markup';

type PrintParts = {
  readonly title: string;
  readonly margin: number;
  readonly paper: Paper;
  /** Every character in the document, so that it can be given fonts for them. */
  readonly text: string;
  readonly css: string;
  readonly body: string;
};

/** An A4 document that can run no script and load nothing but the app's fonts. */
export function printDocument({ title, margin, paper, text, css, body }: PrintParts) {
  const { rules, families } = fallbacks.styleFor(text);
  const fonts = ['-apple-system', 'Roboto', '"Segoe UI"', 'sans-serif', ...families].join();
  return `<!DOCTYPE html>
<html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src 'self'">
<title>${escapeMarkup(title)}</title>
<style>${rules}
@page{size:A4;margin:${margin}pt;background:${PAPER_COLORS[paper]}}
html{background:${PAPER_COLORS[paper]};-webkit-print-color-adjust:exact;print-color-adjust:exact;-webkit-text-size-adjust:none}
body{margin:0;font-family:${fonts}}
${css}</style></head><body>${body}</body></html>`;
}
