import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

import { paced } from '@emberseal/reports/paced';
import type { ReportRequest } from '@emberseal/reports/request';
import type { Source } from '@emberseal/reports/source';

import { isDue } from '../../db/Outbox';
import { nextSlice } from '../../db/slices';
import { shareFile } from '../../media/files/shareFile';
import { fontBytes } from '../../media/reports/fontBytes';
import { countChanges, type Workspace } from '../../sync/Workspace';
import { ReportFiles } from './ReportFiles';
import { siteRows } from './siteRows';

export interface Shared {
  names: string[];
  /** How many photos, drawings and other files could not be had. */
  lacking: number;
}

async function syncOf(
  { store }: Workspace,
  siteId: string,
  request: ReportRequest,
): Promise<Source['sync']> {
  const everySite = request.kind === 'issueLog' && !request.filters.siteId;
  const covers = (scope: string) => everySite || scope === siteId;
  const unsent = store.outbox.get().filter((one) => covers(one.command.scope) && isDue(one));
  const awaited = everySite ? [] : await store.view.rows(siteId, 'awaited').load();
  const isBehind = (scope: string) => store.hasGlimpsedAhead(scope) || store.gaps(scope).length > 0;
  return {
    unsentChanges: countChanges(unsent),
    filesToCome: awaited.flatMap(({ marks }) => marks).length,
    behind: store.scopes().filter(covers).some(isBehind),
  };
}

const fonts = async () => ({
  regular: await fontBytes(Inter_400Regular),
  bold: await fontBytes(Inter_600SemiBold),
});

/** Makes a report from what the device holds, and shares or downloads each of its files in turn. */
export async function shareReport(
  workspace: Workspace,
  siteId: string,
  request: ReportRequest,
  progress: Source['progress'],
): Promise<Shared> {
  const { account, services, store, transfers } = workspace;
  const { loadingReportWriter } = await import('./fileFormats');
  // This task has already evaluated that script, or handled the tap.
  await nextSlice();
  const { makeReport } = await paced(loadingReportWriter(), progress);
  const files = new ReportFiles(transfers.library);
  const source: Source = {
    ...(await siteRows(store.view, siteId)),
    author: account.access.get().name,
    now: account.now(),
    appUrl: services.appUrl,
    sync: await syncOf(workspace, siteId, request),
    sha256: services.sha256,
    open: files.open,
    fonts,
    progress,
  };
  const names: string[] = [];
  for await (const file of makeReport(source, request)) {
    await shareFile(file);
    names.push(file.name);
  }
  return { names, lacking: files.lacking.size };
}
