import type { Role } from '@emberseal/domain/access/model';

import type { IconName } from '../components/Icon';
import { routes, type RouteName } from './routes';

/** The places that the tabs, the sidebar and More lead to. */
export const DESTINATIONS = {
  Portfolio: { label: 'Portfolio', icon: 'domain' },
  Review: { label: 'Review', icon: 'check-decagram-outline' },
  Inspections: { label: 'Inspections', icon: 'clipboard-check-outline' },
  Issues: { label: 'Issues', icon: 'alert-circle-outline' },
  Reports: { label: 'Reports', icon: 'file-chart-outline' },
  People: { label: 'Users & Teams', icon: 'account-multiple-outline' },
  Forms: { label: 'Forms', icon: 'form-select' },
  Workflows: { label: 'Workflows', icon: 'sitemap-outline' },
  Systems: { label: 'Tested systems', icon: 'book-check-outline' },
  Defects: { label: 'Defect library', icon: 'book-alert-outline' },
  Activity: { label: 'Activity log', icon: 'history' },
  Sync: { label: 'Sync', icon: 'cloud-sync-outline' },
  Storage: { label: 'Storage', icon: 'harddisk' },
  Settings: { label: 'Settings', icon: 'cog-outline' },
  More: { label: 'More', icon: 'dots-horizontal' },
} as const satisfies Partial<Record<RouteName, { label: string; icon: IconName }>>;

export type Destination = keyof typeof DESTINATIONS;

const GROUPS: readonly Readonly<{ title: string; names: readonly Destination[] }>[] = [
  { title: 'Work', names: ['Portfolio', 'Review', 'Inspections', 'Issues', 'Reports'] },
  { title: 'Libraries', names: ['Systems', 'Defects'] },
  { title: 'Admin', names: ['People', 'Forms', 'Workflows', 'Activity'] },
];

export function mayOpen(name: RouteName, role: Role): boolean {
  return routes[name].allow?.({ role, level: null }) ?? true;
}

export function destinationGroups(role: Role, shown: (name: Destination) => boolean) {
  return GROUPS.map(({ title, names }) => ({
    title,
    names: names.filter((name) => mayOpen(name, role) && shown(name)),
  })).filter(({ names }) => names.length > 0);
}
