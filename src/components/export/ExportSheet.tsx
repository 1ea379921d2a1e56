import { useState } from 'react';
import { Sheet } from '@/components/ui';
import { useExportRun, type ExportRequest } from '@/hooks/export';
import { ExportContent } from './ExportContent';

type ExportSheetProps = { request: ExportRequest | null; onClose: () => void };

/** `request` must keep its identity while the sheet is open. */
export function ExportSheet({ request, onClose }: ExportSheetProps) {
  const run = useExportRun(request, onClose);

  // Each request starts with fresh choices, even while the last one's sheet is still sliding away.
  const [visit, setVisit] = useState({ request, count: 0 });
  if (visit.request !== request) setVisit({ request, count: visit.count + 1 });

  return (
    <Sheet open={request !== null} title="Export" onClose={onClose}>
      {request && <ExportContent key={visit.count} request={request} run={run} />}
    </Sheet>
  );
}
