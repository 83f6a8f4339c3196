import { SEVERITY_NAMES } from '@emberseal/domain/issues/wording';
import { auditDue, type AuditDue } from '@emberseal/domain/sites/auditDue';
import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useClock } from '../../application/commands';
import { useOverdueIssues } from '../../application/issues/myWork';
import { useMyRecordWork } from '../../application/items/myWork';
import type { SiteSummary } from '../../application/rows';
import { useMe } from '../../application/session';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Row } from '../../components/Row';
import { Tappable } from '../../components/Tappable';
import { mayOpen } from '../../navigation/destinations';
import { useGo, type Place } from '../../navigation/useGo';
import type { Tone } from '../../theme/palette';
import { radius, space } from '../../theme/scale';

/** The whole portfolio at a glance, for a desk. Each figure opens its list. */
export function Overview({ sites }: Readonly<{ sites: readonly SiteSummary[] }>) {
  const { role } = useMe();
  const today = useClock().today();
  const overdueIssues = useOverdueIssues();
  const { review } = useMyRecordWork();
  const dues = sites.map(({ site }) => auditDue(site, today).when);
  const audits = (when: AuditDue['when']) => dues.filter((due) => due === when).length;
  return (
    <Row wrap gap="medium" align="stretch" style={styles.overview}>
      <Figures title="Audits due">
        <Count label="Overdue" value={audits('overdue')} tone="bad" place={['Inspections']} />
        <Count label="Coming up" value={audits('near')} tone="waiting" place={['Inspections']} />
        <Count label="No date" value={audits('unplanned')} place={['Inspections']} />
      </Figures>
      <Figures title="Overdue issues">
        {overdueIssues.map(({ severity, count, params }) => (
          <Count
            key={severity}
            label={SEVERITY_NAMES[severity]}
            value={count}
            tone="bad"
            place={['Issues', params]}
          />
        ))}
      </Figures>
      {mayOpen('Review', role) && (
        <Figures title="Awaiting review">
          <Count label={review === 1 ? 'Record' : 'Records'} value={review} place={['Review']} />
        </Figures>
      )}
    </Row>
  );
}

function Figures({ title, children }: Readonly<{ title: string; children: ReactNode }>) {
  return (
    <Card title={title} style={[styles.card, Children.count(children) === 1 && styles.narrow]}>
      <Row gap="none" role="group" aria-label={title} style={styles.figures}>
        {children}
      </Row>
    </Card>
  );
}

type CountProps = Readonly<{ label: string; value: number; tone?: Tone; place: Place }>;

function Count({ label, value, tone, place }: CountProps) {
  const go = useGo();
  return (
    <Tappable onPress={() => go.to(...place)} style={styles.count}>
      <Figure label={label} value={value} tone={value > 0 ? tone : 'muted'} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  overview: { paddingVertical: space.small },
  card: { flexGrow: 1, flexBasis: 270 },
  narrow: { flexBasis: 156 },
  figures: { margin: -space.small },
  count: { flex: 1, flexDirection: 'row', padding: space.small, borderRadius: radius.field },
});
