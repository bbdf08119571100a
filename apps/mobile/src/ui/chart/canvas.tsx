import { lazy, Suspense } from 'react';
import type { PlotCanvasProps } from './plot';

// Skia, Reanimated and D3 start up with the first chart, not with the app.
const PlotCanvas = lazy(async () => ({ default: (await import('./plot-canvas')).PlotCanvas }));

export function Canvas(props: PlotCanvasProps) {
  return (
    <Suspense>
      <PlotCanvas {...props} />
    </Suspense>
  );
}
