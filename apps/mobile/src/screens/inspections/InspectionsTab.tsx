import { useState } from 'react';

import { dateText } from '@emberseal/domain/calendar/dates';
import { coverageText } from '@emberseal/domain/inspections/wording';
import type { Site } from '@emberseal/domain/sites/model';

import { useCan } from '../../application/commands';
import { useSiteSummary } from '../../application/rows';
import { Button } from '../../components/Button';
import { TabFrame } from '../../components/inspections/TabFrame';
import { ListRow } from '../../components/ListRow';
import { useGo } from '../../navigation/useGo';
import { AuditDateSheet } from '../sites/AuditDateSheet';
import { Agenda } from './Agenda';

export function InspectionsTab({ siteId }: Readonly<{ siteId: string }>) {
  const go = useGo();
  const site = useSiteSummary(siteId)?.site;
  const schedules = useCan('inspection.schedule', siteId) && !site?.archived;
  return (
    <TabFrame
      toolbar={site && <NextAudit site={site} />}
      footer={
        schedules && (
          <Button
            icon="plus"
            label="New inspection"
            onPress={() => go.to('ScheduleInspection', { siteId })}
          />
        )
      }
    >
      <Agenda siteId={siteId} />
    </TabFrame>
  );
}

function NextAudit({ site }: Readonly<{ site: Site }>) {
  const canSet = useCan('site.setAuditDate', site.id);
  const [setting, setSetting] = useState(false);
  return (
    <>
      <ListRow
        icon="calendar-check-outline"
        title={site.nextAuditDate ? `Next audit ${dateText(site.nextAuditDate)}` : 'No audit date'}
        subtitle={site.lastAudit ? `Last audit: ${coverageText(site.lastAudit)}` : undefined}
        after={
          canSet && <Button variant="text" label="Set date" onPress={() => setSetting(true)} />
        }
      />
      {setting && <AuditDateSheet site={site} onClose={() => setSetting(false)} />}
    </>
  );
}
