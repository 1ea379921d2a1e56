import type { Drawing, Job } from '@/render/snapshot';
import type { Paper, Size } from '@/types';

export type ExportFormat = 'png' | 'pdf';

/** `pageShare` is how much of an A4 page's width the drawing takes, or null when it is shown without a page. */
export type Preview = { readonly drawing: Drawing; readonly pageShare: number | null };

export type PngPlan = {
  readonly format: 'png';
  readonly size: Size;
  /** Less than the scale asked for when the image would be too large. */
  readonly scale: number;
  render(paper: Paper, job: Job): Promise<Uint8Array>;
};

export type PdfPlan = {
  readonly format: 'pdf';
  readonly pageCount: number;
  /** Flowing text is broken into pages by the system that prints it. */
  readonly isEstimate: boolean;
  /** In points. */
  readonly margin: number;
  /** Resolves to the HTML to print. */
  render(paper: Paper, job: Job): Promise<string>;
};

export type ExportPlan = PngPlan | PdfPlan;

/** A board, a selection or a note that has something to export. */
export type Exportable = {
  readonly title: string;
  planPng(scale: number): PngPlan;
  /** Null past the page limit. */
  planPdf(): PdfPlan | null;
  /** The whole image, or the first page. */
  preview(format: ExportFormat, paper: Paper): Preview;
};
