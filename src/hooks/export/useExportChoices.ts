import { useMemo, useState } from 'react';
import type { ExportFormat } from '@/export';
import { usePalette } from '@/theme';
import type { BoardBackground } from '@/types';
import { paperFor } from '@/model/ink';
import type { ExportSource } from './exportSource';

export type ExportChoices = {
  readonly format: ExportFormat;
  readonly scale: number;
  readonly background: BoardBackground;
  readonly area: 'whole' | 'selection';
};

export function useExportChoices(source: ExportSource, firstFormat: ExportFormat = 'pdf') {
  const { scheme } = usePalette();
  const [chosen, setChosen] = useState<Partial<ExportChoices>>({});

  const { format = firstFormat, scale = 2, area = source.selection ? 'selection' : 'whole' } = chosen;
  // A PDF is usually printed.
  const background = chosen.background ?? (format === 'pdf' ? 'white' : source.background);
  const subject = (area === 'selection' && source.selection) || source.whole;
  const plan = useMemo(() => (format === 'png' ? subject.planPng(scale) : subject.planPdf()), [subject, format, scale]);

  return {
    choices: { format, scale, background, area },
    choose: (change: Partial<ExportChoices>) => setChosen((before) => ({ ...before, ...change })),
    subject,
    plan,
    paper: paperFor(background, scheme),
  };
}
