import { dequal } from 'dequal';

import { MINUTE } from '@emberseal/domain/calendar/dates';

import type { Unsubscribe } from '../db/Observable';
import type { Unsent, Workspace } from './Workspace';

const REFRESH_MS = 5 * MINUTE;

/** After each sync, tells the organisation what this device still holds. */
export function reportDeviceStatus(workspace: Workspace): Unsubscribe {
  const { account, scheduler, services, transfers } = workspace;
  let reported: { unsent: Unsent; lastSyncAt: number } | null = null;

  const report = () => {
    const { access, lastSyncAt } = account.session.get();
    if (scheduler.activity.get() !== 'idle' || lastSyncAt === null) return;
    const unsent = workspace.unsent();
    const recent = reported !== null && lastSyncAt - reported.lastSyncAt < REFRESH_MS;
    if (recent && dequal(unsent, reported?.unsent)) return;

    reported = { unsent, lastSyncAt };
    const { code } = account.key();
    const status = { ...unsent, code, platform: services.platform, lastSyncAt };
    services.server.writeOwned(access, 'deviceStatus', code, status).catch(() => {
      reported = null;
    });
  };

  const stops = [scheduler.activity.subscribe(report), transfers.pendingCount.subscribe(report)];
  return () => stops.forEach((stop) => stop());
}
