import { safeFileName, type Exportable, type ExportPlan, type ExportShape } from '@/export';
import { output } from '@/platform/output';
import type { Ground } from '@/render/snapshot';
import type { Job } from '@/utils/tasks';

export type ExportOrder = { readonly subject: Exportable; readonly shape: ExportShape; readonly ground: Ground };

/** Makes the file, ready to be shared or saved. */
export async function stageExport({ subject, ground }: ExportOrder, plan: ExportPlan, job: Job) {
  const name = safeFileName(subject.title);
  const contents = await plan.render(ground, job);
  return 'html' in contents
    ? output.stagePdf(name, contents.html, contents.margin)
    : output.stageFile({ name, type: plan.format }, contents);
}
