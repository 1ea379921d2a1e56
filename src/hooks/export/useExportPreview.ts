import { useCallback, useMemo, useState } from 'react';
import { renderDataUri } from '@/render/snapshot';
import type { Job } from '@/utils/tasks';
import type { ExportOrder } from './stageExport';
import { useJobResult } from './useJobResult';

/** What the order would make, one page at a time. Working that out gives way to an export while `isPaused`. */
export function useExportPreview({ subject, shape, ground }: ExportOrder, isPaused: boolean) {
  const makePlan = useCallback((job: Job) => subject.plan(shape, job), [subject, shape]);
  const plan = useJobResult(makePlan, isPaused);

  const [turned, setTurned] = useState({ plan, page: 0 });
  const page = turned.plan === plan ? turned.page : 0;
  const drawing = useMemo(() => plan?.previews.at(page)?.(ground), [plan, page, ground]);
  const paint = useMemo(() => drawing && ((job: Job) => renderDataUri(drawing, job)), [drawing]);

  return {
    /** Undefined while it is worked out, and null past the page limit. */
    plan,
    page,
    turnTo: (next: number) => setTurned({ plan, page: next }),
    drawing,
    uri: useJobResult(paint, isPaused),
  };
}

export type PreviewState = ReturnType<typeof useExportPreview>;
