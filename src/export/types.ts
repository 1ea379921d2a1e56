import type { Drawing, Ground } from '@/render/snapshot';
import type { Size } from '@/types';
import type { Job } from '@/utils/tasks';
import type { PdfLayout } from './pages/layOutPages';

export const EXPORT_FORMATS = ['png', 'pdf', 'svg', 'txt'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** The choices that decide a file's size and pages. Each format reads those that apply to it. */
export type ExportShape = { readonly format: ExportFormat; readonly scale: number; readonly layout: PdfLayout };

export type ExportOutline =
  /** `scale` is less than the one asked for when the image would be too large. */
  | { readonly kind: 'image'; readonly size: Size; readonly scale: number }
  | { readonly kind: 'drawing' | 'sheet'; readonly size: Size }
  /** Flowing text is broken into pages by the system that prints it, so their count is an estimate. */
  | { readonly kind: 'pages'; readonly count: number; readonly isEstimate: boolean }
  | { readonly kind: 'text'; readonly text: string };

/** The file itself, or HTML for the system to print with this margin, in points. */
export type ExportContents = readonly (string | Uint8Array)[] | { readonly html: string; readonly margin: number };

export type ExportPlan = {
  readonly format: ExportFormat;
  readonly outline: ExportOutline;
  /** One for each page that can be shown. */
  readonly previews: readonly ((ground: Ground) => Drawing)[];
  render(ground: Ground, job: Job): Promise<ExportContents>;
};

/** A board, a selection or a note that has something to export. */
export type Exportable = {
  readonly title: string;
  readonly formats: readonly ExportFormat[];
  readonly layouts: readonly PdfLayout[];
  /** Null past the page limit. */
  plan(shape: ExportShape, job: Job): Promise<ExportPlan | null>;
};
