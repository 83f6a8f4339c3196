import { timeText } from '@emberseal/domain/calendar/dates';
import type { Address } from '@emberseal/domain/commands/collections';
import { counted, figure } from '@emberseal/domain/text/counting';

import type { SiteSummary } from '../application/rows';
import { useSiteChanges, useSyncState, useUnsentChange } from '../application/syncState';
import { Badge, type BadgeLook } from './Badge';
import { Icon } from './Icon';

/** Offline is a calm state: it is how the app is meant to be used. */
export function useSyncLook(): Required<BadgeLook> {
  const { phase, changes, uploads, lastSyncAt } = useSyncState();
  switch (phase) {
    case 'offline':
      return { label: 'Offline', tone: 'neutral', icon: 'cloud-off-outline' };
    case 'syncing':
      return { label: 'Syncing', tone: 'accent', icon: 'sync' };
    case 'updateRequired':
      return { label: 'Update needed', tone: 'waiting', icon: 'update' };
    case 'storageFull':
      return { label: 'Storage full', tone: 'bad', icon: 'harddisk-remove' };
    case 'faulty':
    case 'attention':
      return { label: 'Needs a look', tone: 'bad', icon: 'cloud-alert-outline' };
    case 'pending':
      return {
        label: `${figure(changes + uploads)} pending`,
        tone: 'waiting',
        icon: 'cloud-upload-outline',
      };
    case 'synced':
      return {
        label: lastSyncAt ? `Synced ${timeText(lastSyncAt)}` : 'Synced',
        tone: 'good',
        icon: 'cloud-check-outline',
      };
  }
}

export function SyncBadge() {
  return <Badge {...useSyncLook()} />;
}

export function SiteSyncBadge({ summary }: Readonly<{ summary: SiteSummary }>) {
  const { changes, refused } = useSiteChanges(summary.site.id);
  if (refused > 0) {
    return (
      <Badge
        tone="bad"
        icon="cloud-alert-outline"
        label={figure(refused)}
        aria-label={counted(refused, 'refused change')}
      />
    );
  }
  if (changes > 0) {
    return (
      <Badge
        tone="waiting"
        icon="cloud-upload-outline"
        label={figure(changes)}
        aria-label={counted(changes, 'pending change')}
      />
    );
  }
  if (summary.gaps.length > 0)
    return <Icon name="cloud-download-outline" tone="accent" label="Still to download" />;
  return <Icon name="cloud-check-outline" tone="good" label="Synced" />;
}

/** Marks one thing, such as an item, for as long as the server lacks a change to it. */
export function UnsentBadge(address: Readonly<Address>) {
  const unsent = useUnsentChange(address);
  if (unsent === 'refused') return <Badge tone="bad" icon="cloud-alert-outline" label="Refused" />;
  return (
    unsent && <Icon name="cloud-upload-outline" tone="waiting" size="medium" label="Not sent yet" />
  );
}
