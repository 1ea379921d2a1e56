import { useEffect, useRef, useState } from 'react';
import { lowerScale, type ExportPlan } from '@/export';
import { output, type Destination, type StagedFile } from '@/platform/output';
import { useToast } from '@/providers/ToastProvider';
import { OutOfMemoryError } from '@/render/snapshot';
import type { ExportRequest } from './exportSource';
import { stageExport, type ExportOrder } from './stageExport';

export type ExportFailure =
  | { readonly cause: 'memory'; readonly lowerScale: number | null }
  | { readonly cause: 'unshared' | 'unmade' }
  | { readonly cause: 'unsaved'; readonly shareInstead: () => void };

/** The sheet only has to answer Cancel, so the slices can be long. */
const SLICE_MS = 60;

/** Each report draws a frame, which takes time from the export. */
const REPORT_EVERY_MS = 250;

function failureOf(error: unknown, plan: ExportPlan): ExportFailure {
  // JavaScript engines throw a RangeError for a buffer or string that they cannot allocate.
  if (!(error instanceof OutOfMemoryError || error instanceof RangeError)) return { cause: 'unmade' };
  return { cause: 'memory', lowerScale: plan.format === 'png' ? lowerScale(plan.scale) : null };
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

  async function deliver(file: StagedFile, destination: Destination): Promise<ExportFailure | null> {
    try {
      const delivery = await file.deliver(destination);
      if (delivery === 'saved') toast('Saved to files');
      if (delivery !== 'dismissed') onDone();
      return null;
    } catch {
      if (destination === 'share' || !output.destinations.includes('share')) return { cause: 'unshared' };
      return { cause: 'unsaved', shareInstead: () => void runAlone(() => deliver(file, 'share')) };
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
      try {
        const file = await stageExport(output, order, { signal, sliceMs: SLICE_MS, onProgress });
        return signal.aborted ? null : await deliver(file, destination);
      } catch (error) {
        return failureOf(error, order.plan);
      }
    });
  }

  return { destinations: output.destinations, progress, failure, start, reset };
}

export type ExportRun = ReturnType<typeof useExportRun>;
