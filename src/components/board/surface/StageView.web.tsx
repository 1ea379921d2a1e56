import { useImperativeHandle, useState } from 'react';
import type { StageViewProps } from './StageView';

let viewCount = 0;

/** The frame loop finds this element by its id and fills it with canvases, which take no touches. */
export function StageView({ ref }: StageViewProps) {
  const [viewId] = useState(() => ++viewCount);
  useImperativeHandle(ref, () => ({ viewId: () => viewId }));

  return (
    <div id={String(viewId)} style={{ position: 'absolute', inset: 0, contain: 'strict', pointerEvents: 'none' }} />
  );
}
