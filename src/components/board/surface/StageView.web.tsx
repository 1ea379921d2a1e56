import { useImperativeHandle, useState } from 'react';
import type { StageViewProps } from './StageView';

let viewCount = 0;

/** The frame loop finds the canvas by its id, and sizes it. */
export function StageView({ ref }: StageViewProps) {
  const [viewId] = useState(() => ++viewCount);
  useImperativeHandle(ref, () => ({ viewId: () => viewId }));

  return (
    <div style={{ position: 'absolute', inset: 0, contain: 'strict', pointerEvents: 'none' }}>
      <canvas id={`stage-${viewId}`} style={{ position: 'absolute', left: 0, transformOrigin: '0 0' }} />
    </div>
  );
}
