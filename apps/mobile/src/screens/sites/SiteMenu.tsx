import type { Site } from '@emberseal/domain/sites/model';
import { useState } from 'react';

import { useCan, useCommands } from '../../application/commands';
import { Menu, type MenuAction } from '../../components/Menu';
import { notify } from '../../components/notices';
import { useGo } from '../../navigation/useGo';
import { AuditDateSheet } from './AuditDateSheet';
import { EditSiteSheet } from './EditSiteSheet';

export function SiteMenu({ site }: Readonly<{ site: Site }>) {
  const siteId = site.id;
  const go = useGo();
  const { run } = useCommands();
  const manages = useCan('site.edit', siteId);
  const grants = useCan('access.set', siteId);
  const [sheet, setSheet] = useState<'details' | 'audit'>();
  const close = () => setSheet(undefined);
  const restore = () => run('site.restore', siteId, {});

  async function archive() {
    await run('site.archive', siteId, {});
    notify(`${site.name} archived`, { undo: restore });
  }

  const managing: MenuAction[] = [
    { label: 'Edit site', icon: 'pencil-outline', onPress: () => setSheet('details') },
    { label: 'Set next audit date', icon: 'calendar-edit', onPress: () => setSheet('audit') },
    {
      label: 'Import a register',
      icon: 'table-arrow-left',
      onPress: () => go.to('Import', { siteId }),
    },
    site.archived
      ? { label: 'Restore site', icon: 'archive-arrow-up-outline', onPress: restore }
      : {
          label: 'Archive site',
          description: 'It leaves the Portfolio and keeps every record.',
          icon: 'archive-outline',
          onPress: archive,
        },
  ];

  return (
    <>
      <Menu
        title={site.name}
        label="Site actions"
        actions={[
          { label: 'Scan label', icon: 'qrcode-scan', onPress: () => go.to('Scan', { siteId }) },
          {
            label: 'Reports',
            icon: 'file-chart-outline',
            onPress: () => go.to('Reports', { siteId }),
          },
          grants && {
            label: 'Site access',
            icon: 'key-outline',
            onPress: () => go.to('SiteAccess', { siteId }),
          },
          ...(manages ? managing : []),
        ]}
      />
      {sheet === 'details' && <EditSiteSheet site={site} onClose={close} />}
      {sheet === 'audit' && <AuditDateSheet site={site} onClose={close} />}
    </>
  );
}
