import { dateText } from '@emberseal/domain/calendar/dates';
import { coverageText } from '@emberseal/domain/inspections/wording';
import type { Site } from '@emberseal/domain/sites/model';

import {
  useAgenda,
  type AgendaRow,
  type InspectionEntry,
} from '../../application/inspections/agenda';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Loading } from '../../components/Loading';
import { Row } from '../../components/Row';
import { SectionHeading } from '../../components/SectionHeading';
import { AuditBadge } from '../../components/sites/AuditBadge';
import { Text } from '../../components/Text';
import { useRowOpener } from '../../components/useRowOpener';
import { useGo } from '../../navigation/useGo';
import { useIsWide } from '../../theme/useIsWide';
import { InspectionCard } from './InspectionCard';

const HEADINGS = {
  overdue: 'Overdue',
  due: 'Due',
  later: 'Later',
  unplanned: 'No audit planned',
  finished: 'Finished',
  cancelled: 'Cancelled',
};

type Props = Readonly<{
  siteId?: string;
  openId?: string;
  /** Shows it beside the list, at a desk. */
  onOpen: (entry: InspectionEntry) => void;
}>;

export function Agenda({ siteId, openId, onOpen }: Props) {
  const go = useGo();
  const rows = useAgenda(siteId);
  const wide = useIsWide();
  const open = useRowOpener({
    opened: openId,
    first: rows?.find((row) => row.kind === 'inspection')?.entry,
    beside: onOpen,
    alone: ({ id, status, ...entry }) =>
      go.to(status === 'completed' ? 'InspectionSummary' : 'Inspection', {
        siteId: entry.siteId,
        inspectionId: id,
      }),
  });
  if (!rows) return <Loading label="Loading inspections" />;

  function renderItem({ item: row }: { item: AgendaRow }) {
    if (row.kind === 'heading') return <SectionHeading title={HEADINGS[row.id]} />;
    if (row.kind === 'unplanned') return <UnplannedAudit site={row.site} />;
    return (
      <InspectionCard
        entry={row.entry}
        namesSite={!siteId}
        selected={wide && row.id === openId}
        onPress={() => open(row.entry)}
      />
    );
  }

  return (
    <List
      data={rows}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      separator="small"
      empty={
        <EmptyState
          icon="clipboard-check-outline"
          title="No inspections yet"
          message="Annual audits and periodic checks appear here once a manager schedules them."
        />
      }
    />
  );
}

function UnplannedAudit({ site }: Readonly<{ site: Site }>) {
  const go = useGo();
  const { lastAudit } = site;
  return (
    <Card title={site.name} gap="tiny">
      <Text variant="small" tone="muted">
        {lastAudit
          ? `Last audit ${dateText(lastAudit.completedAt)} · ${coverageText(lastAudit)}`
          : 'Not audited yet'}
      </Text>
      <Row wrap justify="space-between">
        <AuditBadge site={site} />
        <Button
          variant="text"
          label="Schedule audit"
          aria-label={`Schedule audit of ${site.name}`}
          onPress={() => go.to('ScheduleInspection', { siteId: site.id, type: 'annual_audit' })}
        />
      </Row>
    </Card>
  );
}
