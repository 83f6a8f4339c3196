import { dateText } from '@emberseal/domain/calendar/dates';
import type { Inspection } from '@emberseal/domain/inspections/model';
import { progressText, TYPE_NAMES } from '@emberseal/domain/inspections/wording';

import { useRows } from '../../application/rows';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { OptionRow } from '../../components/OptionRow';
import { SomeOf } from '../../components/SomeOf';
import { Coverage } from './Coverage';
import { FORMAT_NAMES } from './formats';
import type { FormProps } from './kinds';
import { ReportPage } from './ReportPage';

const nameOf = ({ type, completedAt, dueDate }: Inspection) =>
  `${TYPE_NAMES[type]}, ${completedAt ? 'finished' : 'due'} ${dateText(completedAt ?? dueDate)}`;

export function AuditForm(props: FormProps) {
  const { kind, site, choices, choose } = props;
  const started = useRows(site.id, 'inspections')
    ?.filter(({ startedAt }) => startedAt !== null)
    .sort((a, b) => Number(b.startedAt) - Number(a.startedAt));
  const inspection = started?.find(({ id }) => id === choices.inspectionId) ?? started?.[0];

  return (
    <ReportPage
      {...props}
      product={FORMAT_NAMES.pdf}
      request={inspection ? () => ({ kind: 'audit', inspectionId: inspection.id }) : false}
    >
      {!started && <Loading />}
      {started?.length === 0 && (
        <EmptyState
          icon="clipboard-check-outline"
          title="No inspections to report"
          message="A report can be made as soon as an inspection of this site has started."
        />
      )}
      {started && inspection && (
        <>
          <Coverage
            kind={kind}
            title={nameOf(inspection)}
            detail={progressText(inspection.counts)}
          />
          {started.length > 1 && (
            <Card rows title="Inspection">
              <SomeOf list={started}>
                {(each) => (
                  <OptionRow
                    key={each.id}
                    role="radio"
                    label={nameOf(each)}
                    description={progressText(each.counts)}
                    checked={each === inspection}
                    onPress={() => choose({ inspectionId: each.id })}
                  />
                )}
              </SomeOf>
            </Card>
          )}
        </>
      )}
    </ReportPage>
  );
}
