import { useState } from 'react';

import { dateText } from '@emberseal/domain/calendar/dates';
import { coverageText } from '@emberseal/domain/inspections/wording';
import type { Site } from '@emberseal/domain/sites/model';

import { useCan } from '../../application/commands';
import { useSiteSummary } from '../../application/rows';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { SplitView } from '../../components/SplitView';
import { TabFrame } from '../../components/TabFrame';
import { useGo } from '../../navigation/useGo';
import { AuditDateSheet } from '../sites/AuditDateSheet';
import { Agenda } from './Agenda';
import { InspectionDetail } from './InspectionDetail';

export function InspectionsTab({ siteId }: Readonly<{ siteId: string }>) {
  const go = useGo();
  const site = useSiteSummary(siteId)?.site;
  const schedules = useCan('inspection.schedule', siteId) && !site?.archived;
  const [openId, setOpenId] = useState<string>();
  const schedule = () => go.to('ScheduleInspection', { siteId });
  const list = (
    <TabFrame
      toolbar={site && <NextAudit site={site} />}
      mainAction={schedules && { label: 'New inspection', icon: 'plus', onPress: schedule }}
    >
      <Agenda siteId={siteId} openId={openId} onOpen={({ id }) => setOpenId(id)} />
    </TabFrame>
  );
  const detail = openId && <InspectionDetail key={openId} siteId={siteId} inspectionId={openId} />;
  return <SplitView list={list} detail={detail} />;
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
