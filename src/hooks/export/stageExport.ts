import { safeFileName, type ExportPlan } from '@/export';
import type { Output } from '@/platform/output';
import type { Job } from '@/render/snapshot';
import type { Paper } from '@/types';

export type ExportOrder = { readonly title: string; readonly plan: ExportPlan; readonly paper: Paper };

/** Makes the file, ready to be shared or saved. */
export async function stageExport(output: Output, { title, plan, paper }: ExportOrder, job: Job) {
  const name = safeFileName(title);
  if (plan.format === 'png') return output.stageFile({ name, type: 'png' }, [await plan.render(paper, job)]);
  return output.stagePdf(name, await plan.render(paper, job), plan.margin);
}
