import { useMemo, useState } from 'react';
import { z } from 'zod';
import { EXPORT_FORMATS, PDF_LAYOUTS, type ExportShape } from '@/export';
import { paperFor } from '@/model/ink';
import { usePalette } from '@/theme';
import { useRemembered } from '../shell/useRemembered';
import type { ExportRequest, ExportSource } from './exportSource';
import type { ExportOrder } from './stageExport';

const rememberedSchema = z
  .object({
    format: z.enum(EXPORT_FORMATS),
    scale: z.literal([1, 2, 3]).catch(1),
    layout: z.enum(PDF_LAYOUTS),
    /** Null until one is chosen: an image then starts on the board's own. */
    imageBackground: z.enum(['theme', 'white', 'transparent']).nullable(),
    /** Kept apart, because a PDF is usually printed. */
    pdfBackground: z.enum(['theme', 'white']).catch('white'),
    hasPattern: z.boolean(),
  })
  .catch({
    format: 'pdf',
    scale: 2,
    layout: 'pages',
    imageBackground: null,
    pdfBackground: 'white',
    hasPattern: false,
  });

export type ExportChoices = ExportShape & {
  readonly area: 'whole' | 'selection';
  readonly background: 'theme' | 'white' | 'transparent';
  readonly hasPattern: boolean;
};

export function useExportChoices(source: ExportSource, request: ExportRequest) {
  const { scheme } = usePalette();
  const [remembered, remember] = useRemembered(`export.${request.kind}`, rememberedSchema);
  // These hold for this visit only, where they differ from what is remembered.
  const [visit, setVisit] = useState<Pick<ExportChoices, 'format' | 'scale' | 'area'>>({
    format: source.whole.formats.find((format) => format === (request.format ?? remembered.format)) ?? 'pdf',
    scale: remembered.scale,
    area: source.selection ? 'selection' : 'whole',
  });

  const { format, scale, area } = visit;
  const subject = (area === 'selection' && source.selection) || source.whole;
  const layout = subject.layouts.includes(remembered.layout) ? remembered.layout : 'pages';
  const backgroundKey = format === 'pdf' ? 'pdfBackground' : 'imageBackground';
  const background = remembered[backgroundKey] ?? source.background;
  const choices: ExportChoices = { ...visit, layout, background, hasPattern: remembered.hasPattern };

  const isTransparent = background === 'transparent';
  const paper = isTransparent ? 'white' : paperFor(background, scheme);
  const pattern = remembered.hasPattern && !isTransparent ? source.pattern : 'plain';
  const shape = useMemo(() => ({ format, scale, layout }), [format, scale, layout]);
  const ground = useMemo(() => ({ paper, isTransparent, pattern }), [paper, isTransparent, pattern]);
  const order: ExportOrder = { subject, shape, ground };

  function choose(change: Partial<ExportChoices>) {
    setVisit({ ...visit, ...change });
    const chosenBackground = change.background ?? remembered[backgroundKey];
    remember(rememberedSchema.parse({ ...remembered, format, ...change, [backgroundKey]: chosenBackground }));
  }

  return { choices, choose, order };
}
