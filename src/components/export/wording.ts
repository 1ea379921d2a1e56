import { PAGE_LIMIT, PNG_SIDE_LIMIT, type ExportFailure, type ExportPlan } from '@/hooks/export';
import { countOf } from '@/utils/format';

/** Below this scale, ordinary handwriting can no longer be read. */
const LEGIBLE_SCALE = 0.5;

const grouped = (count: number) => count.toLocaleString('en-US');

/** Rounded down, so a lowered scale never reads as the one that was asked for. */
export function scaleLabel(scale: number) {
  if (scale < 0.01) return 'under 0.01×';
  return `${Math.floor(scale * 100 + 1e-9) / 100}×`;
}

export function describePlan(plan: ExportPlan | null) {
  if (!plan) return `More than ${PAGE_LIMIT} pages`;
  if (plan.format === 'png') return `${grouped(plan.size.width)} × ${grouped(plan.size.height)} px`;
  return `${plan.isEstimate ? 'About ' : ''}${countOf(plan.pageCount, 'page')}, A4`;
}

export function describeLimit(plan: ExportPlan | null, wantedScale: number) {
  if (!plan) return 'That is too many for one PDF. Select a part of the board, or export a PNG.';
  if (plan.format === 'pdf' || plan.scale >= wantedScale) return null;
  const lowered = `Scale lowered to ${scaleLabel(plan.scale)} to stay within ${grouped(PNG_SIDE_LIMIT)} px.`;
  return plan.scale < LEGIBLE_SCALE ? `${lowered} A PDF keeps more detail.` : lowered;
}

export function describeFailure(failure: ExportFailure) {
  switch (failure.cause) {
    case 'memory':
      return failure.lowerScale === null
        ? 'Not enough memory for this PDF. Select a part of the board and export that.'
        : 'Not enough memory for an image this large.';
    case 'unmade':
      return "Couldn't make the file. Free some space and try again.";
    case 'unsaved':
      return "Couldn't save to that folder.";
    case 'unshared':
      return "Couldn't hand the file over. Try again.";
  }
}
