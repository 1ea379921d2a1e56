import { useEffect, useMemo, useState } from 'react';
import type { Exportable, ExportFormat } from '@/export';
import { renderDataUri, type Drawing } from '@/render/snapshot';
import type { Paper } from '@/types';

const SLICE_MS = 12;

/** `uri` is null until the picture is painted. Painting gives way to an export while `paused`. */
export function useExportPreview(subject: Exportable, format: ExportFormat, paper: Paper, paused: boolean) {
  const { drawing, pageShare } = useMemo(() => subject.preview(format, paper), [subject, format, paper]);
  const [painted, setPainted] = useState<{ drawing: Drawing; uri: string } | null>(null);
  const uri = painted?.drawing === drawing ? painted.uri : null;

  useEffect(() => {
    if (uri || paused) return;
    const controller = new AbortController();
    renderDataUri(drawing, { signal: controller.signal, sliceMs: SLICE_MS }).then(
      (image) => setPainted({ drawing, uri: image }),
      // The export itself reports whatever kept the preview from being painted.
      () => {},
    );
    return () => controller.abort();
  }, [drawing, uri, paused]);

  return { uri, pageShare, size: drawing.size, background: drawing.background };
}

export type PreviewState = ReturnType<typeof useExportPreview>;
