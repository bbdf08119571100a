import { useQuery } from '@tanstack/react-query';
import wasmAddress from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { StyleSheet, View } from 'react-native';
import { Note } from '../text';
import { space, useColors } from '../theme';
import type { PlotCanvasProps } from './plot';

async function loadPlotCanvas() {
  // Skia remembers a failed download for good, so it starts only once the file is in the cache.
  const [{ LoadSkiaWeb }] = await Promise.all([
    import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb'),
    fetch(wasmAddress).then((response) => response.blob()),
  ]);
  await LoadSkiaWeb({ locateFile: () => wasmAddress });
  return import('./plot-canvas');
}

function hasWebGl(): boolean {
  return document.createElement('canvas').getContext('webgl2') !== null;
}

/** Skia is a download of several megabytes, which nothing else on the screen waits for. */
export function Canvas(props: PlotCanvasProps) {
  const colors = useColors();
  const {
    data: loaded,
    isPending,
    isError,
  } = useQuery({
    queryKey: ['plot-canvas'],
    queryFn: () => (hasWebGl() ? loadPlotCanvas() : null),
    staleTime: Infinity,
    gcTime: Infinity,
    refetchOnReconnect: true,
  });

  if (isPending) return null;
  if (loaded) return <loaded.PlotCanvas {...props} />;
  return (
    <View style={styles.centre}>
      <Note centered style={[styles.message, { backgroundColor: colors.surface }]}>
        {isError
          ? 'The chart will appear once you’re online.'
          : 'This browser can’t draw the chart.'}
      </Note>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  message: { padding: space.sm },
});
