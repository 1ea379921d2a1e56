import { useEffect, useRef, useState } from 'react';
import { lowerScale, type ExportFormat, type ExportPlan } from '@/export';
import { output, type Destination, type StagedFile } from '@/platform/output';
import { useToast } from '@/providers/ToastProvider';
import { OutOfMemoryError } from '@/render/snapshot';
import type { ExportRequest } from './exportSource';
import { stageExport, type ExportOrder } from './stageExport';

export type ExportFailure =
  | { readonly cause: 'memory'; readonly lowerScale: number | null }
  | { readonly cause: 'unmade' }
  /** The file is made. After a failed save, trying again shares it. */
  | { readonly cause: 'unsaved' | 'unshared'; readonly tryAgain: () => void };

/** The sheet only has to answer Cancel, so the slices can be long. */
const SLICE_MS = 16;

/** Each report draws a frame, which takes time from the export. */
const REPORT_EVERY_MS = 250;

function failureOf(error: unknown, plan: ExportPlan | null): ExportFailure {
  // JavaScript engines throw a RangeError for a buffer or string that they cannot allocate.
  if (!(error instanceof OutOfMemoryError || error instanceof RangeError)) return { cause: 'unmade' };
  return { cause: 'memory', lowerScale: plan?.outline.kind === 'image' ? lowerScale(plan.outline.scale) : null };
}

/** Runs one export at a time, until it is done or cancelled, or the request goes. */
export function useExportRun(request: ExportRequest | null, onDone: () => void) {
  const toast = useToast();
  const running = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [failure, setFailure] = useState<ExportFailure | null>(null);

  function reset() {
    running.current?.abort();
    running.current = null;
    setProgress(null);
    setFailure(null);
  }

  useEffect(() => reset, [request]);

  async function runAlone(work: (signal: AbortSignal) => Promise<ExportFailure | null>) {
    if (running.current || !request) return;
    running.current = new AbortController();
    const { signal } = running.current;
    setFailure(null);
    setProgress(0);
    const outcome = await work(signal);
    if (signal.aborted) return;
    reset();
    setFailure(outcome);
  }

  async function deliver(
    file: StagedFile,
    format: ExportFormat,
    destination: Destination,
  ): Promise<ExportFailure | null> {
    try {
      const delivery = await file.deliver(destination);
      if (delivery === 'saved') toast('Saved to files');
      if (delivery !== 'dismissed') onDone();
      return null;
    } catch {
      const next = output.destinationsFor(format).includes('share') ? 'share' : destination;
      const tryAgain = () => void runAlone(() => deliver(file, format, next));
      return { cause: next === destination ? 'unshared' : 'unsaved', tryAgain };
    }
  }

  function start(order: ExportOrder, destination: Destination) {
    void runAlone(async (signal) => {
      let reportedAt = Date.now();
      const onProgress = (fraction: number) => {
        if (signal.aborted || Date.now() - reportedAt < REPORT_EVERY_MS) return;
        reportedAt = Date.now();
        setProgress(fraction);
      };
      const job = { signal, sliceMs: SLICE_MS, onProgress };
      let plan: ExportPlan | null = null;
      try {
        plan = await order.subject.plan(order.shape, job);
        const file = plan && (await stageExport(order, plan, job));
        return !file || signal.aborted ? null : await deliver(file, order.shape.format, destination);
      } catch (error) {
        return failureOf(error, plan);
      }
    });
  }

  return { destinationsFor: output.destinationsFor, progress, failure, start, reset };
}

export type ExportRun = ReturnType<typeof useExportRun>;
