import { useEffect, useState } from 'react';
import { useNotebook } from '@/providers/NotebookProvider';
import { readExportSource, type ExportRequest, type ExportSource } from './exportSource';

type SourceState = ExportSource | 'loading' | 'empty' | 'failed';

export function useExportSource(request: ExportRequest): SourceState {
  const notebook = useNotebook();
  const [state, setState] = useState<SourceState>('loading');

  useEffect(() => {
    readExportSource(notebook, request).then(
      (source) => setState(source ?? 'empty'),
      () => setState('failed'),
    );
  }, [notebook, request]);

  return state;
}
