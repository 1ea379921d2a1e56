import {
  PAGE_LIMIT,
  PNG_SIDE_LIMIT,
  type ExportChoices,
  type ExportFailure,
  type ExportSource,
  type PreviewState,
} from '@/hooks/export';
import { countOf } from '@/utils/format';

/** Below this scale, ordinary handwriting can no longer be read. */
const LEGIBLE_SCALE = 0.5;

const grouped = (count: number) => count.toLocaleString('en-US');

/** Rounded down, so a lowered scale never reads as the one that was asked for. */
export function scaleLabel(scale: number) {
  if (scale < 0.01) return 'under 0.01×';
  return `${Math.floor(scale * 100 + 1e-9) / 100}×`;
}

const centimetres = (points: number) => Math.round((points / 72) * 2.54);

export function describePlan(plan: PreviewState['plan']) {
  if (!plan) return plan === null ? `More than ${PAGE_LIMIT} pages` : '';
  const { outline } = plan;
  switch (outline.kind) {
    case 'image':
      return `${grouped(outline.size.width)} × ${grouped(outline.size.height)} px`;
    case 'drawing':
      return 'Sharp at any size';
    case 'sheet':
      return `1 page, ${centimetres(outline.size.width)} × ${centimetres(outline.size.height)} cm`;
    case 'pages':
      return `${outline.isEstimate ? 'About ' : ''}${countOf(outline.count, 'page')}, A4`;
    case 'text':
      return 'Plain text, without formatting';
  }
}

export function describeLimit(plan: PreviewState['plan'], wantedScale: number) {
  if (plan === null) return 'That is too many for one PDF. Choose One page, or select a part of the board.';
  if (plan?.outline.kind !== 'image' || plan.outline.scale >= wantedScale) return null;
  const { scale } = plan.outline;
  const lowered = `Scale lowered to ${scaleLabel(scale)} to stay within ${grouped(PNG_SIDE_LIMIT)} px.`;
  return scale < LEGIBLE_SCALE ? `${lowered} A PDF keeps more detail.` : lowered;
}

/** What the file will lack. */
export function describeFlaws({ unreadable, lacksFontIn }: ExportSource, format: ExportChoices['format']) {
  return [
    unreadable > 0 && `${countOf(unreadable, 'item')} couldn't be read and will be missing.`,
    lacksFontIn.includes(format) && 'Some letters will be boxes. Connect once to fetch their font.',
  ].filter((flaw) => flaw !== false);
}

export function describeFailure(failure: ExportFailure) {
  switch (failure.cause) {
    case 'memory':
      return failure.lowerScale === null
        ? 'Not enough memory for this file. Export a smaller part.'
        : 'Not enough memory for an image this large.';
    case 'unmade':
      return "Couldn't make the file. Free some space and try again.";
    case 'unsaved':
      return "Couldn't save to that folder.";
    case 'unshared':
      return "The file is ready, but wasn't handed over.";
  }
}
