import { useMemo } from 'react';

import type { Inspection } from '@emberseal/domain/inspections/model';
import { TYPE_NAMES } from '@emberseal/domain/inspections/wording';

import { useMayGiveResults } from '../../../application/inspections/useMayGiveResults';
import { useSummary } from '../../../application/inspections/walk';
import { useSiteSummary } from '../../../application/rows';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { List } from '../../../components/List';
import { Loading } from '../../../components/Loading';
import { Menu } from '../../../components/Menu';
import { Screen } from '../../../components/Screen';
import { useGo } from '../../../navigation/useGo';
import { useManagerActions } from '../useManagerActions';
import { SummaryEntry } from './SummaryEntry';
import { summaryRows } from './summaryRows';
import { Totals } from './Totals';

type Props = Readonly<{ siteId: string; inspection: Inspection }>;

export function Summary({ siteId, inspection }: Props) {
  const go = useGo();
  const site = useSiteSummary(siteId)?.site;
  const actions = useManagerActions(siteId, inspection);
  const working = useMayGiveResults(siteId, inspection);
  const summary = useSummary(siteId, inspection);
  const rows = useMemo(() => (summary ? summaryRows(summary) : []), [summary]);
  const place = { siteId, inspectionId: inspection.id };
  const name = TYPE_NAMES[inspection.type];
  return (
    <Screen
      title={`${name} summary`}
      subtitle={site?.name}
      scroll={false}

      actions={actions.length > 0 && <Menu title={name} actions={actions} />}
      footer={
        <ButtonRow>
          <Button
            variant={working ? 'filled' : 'outlined'}
            label="Open checklist"
            onPress={() => go.to('Inspection', place)}
          />
          {inspection.status === 'completed' && (
            <Button
              icon="file-chart-outline"
              label="Report"
              onPress={() => go.to('Reports', { ...place, kind: 'audit' })}
            />
          )}
        </ButtonRow>
      }
    >
      {summary ? (
        <List
          data={rows}
          header={<Totals siteId={siteId} inspection={inspection} summary={summary} />}
          renderItem={({ item }) => <SummaryEntry {...place} row={item} />}
          keyExtractor={(_, index) => String(index)}
          getItemType={({ kind }) => kind}
        />
      ) : (
        <Loading label="Adding up the results" />
      )}
    </Screen>
  );
}
