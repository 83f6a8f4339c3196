import { inRoot } from '../root';
import { runTool } from '../tools';
import { addServiceWorker } from './serviceWorker';

type AppExport = Readonly<{
  project: 'apps/mobile' | 'dev/app';
  directory: string;
  flags: readonly string[];
  env?: Readonly<Record<string, string>>;
}>;

/** Makes minified bundles with `expo export`, the browser's able to open offline. */
export async function exportApp({ project, directory, flags, env }: AppExport) {
  await runTool('expo', ['export', '--output-dir', directory, ...flags], {
    cwd: inRoot(project),
    env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', ...env },
  });
  await addServiceWorker(directory);
}
