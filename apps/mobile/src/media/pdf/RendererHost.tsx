import { lazy, Suspense, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Renderer } from './Renderer';
import { asText } from './textBridge';

const CanvasPage = lazy(() => import('./CanvasPage'));

/** Loads the canvas page with a renderer's first job, and keeps it out of sight. */
export function RendererHost({ renderer }: Readonly<{ renderer: Renderer }>) {
  const job = useSyncExternalStore(renderer.job.subscribe, renderer.job.get);
  if (!job) return null;
  return (
    <View aria-hidden style={styles.unseen}>
      <Suspense>
        <CanvasPage
          job={job}
          {...asText(renderer.bridge)}
          dom={{
            // On iOS, only react-native-webview lets the page read the decoders bundled beside it.
            useExpoDOMWebView: false,
            onContentProcessDidTerminate: renderer.crashed,
            onRenderProcessGone: renderer.crashed,
          }}
        />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  // Empty and tiny, but not hidden: pdf.js draws on animation frames, which a hidden view never gets.
  unseen: { position: 'absolute', width: 1, height: 1, pointerEvents: 'none' },
});
