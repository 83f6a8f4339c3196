import { filteredIssues, type IssueFilters } from '@emberseal/domain/issues/log';
import { atOnce } from '@emberseal/domain/lists/steps';
import { counted, figure } from '@emberseal/domain/text/counting';
import type { ReportRequest } from '@emberseal/reports/request';

import { useClock } from '../../application/commands';
import { useIndex, useSiteSummaries } from '../../application/rows';
import { Card } from '../../components/Card';
import { ChipRow } from '../../components/ChipRow';
import { Choice } from '../../components/Choice';
import { IssueChips } from '../../components/issues/IssueChips';
import { SwitchRow } from '../../components/SwitchRow';
import { Coverage } from './Coverage';
import { FORMAT_NAMES, formatChoice } from './formats';
import type { FormProps } from './kinds';
import { ReportPage } from './ReportPage';

export function IssuesForm(props: FormProps) {
  const { kind, site, choices, choose } = props;
  const { severity, issueStatus, assigneeId, overdue } = choices;
  const { today } = useClock();
  const several = useSiteSummaries().length > 1;
  const formats = formatChoice(['pdf', 'xlsx', 'csv'], choices.format);
  const format = formats.value;
  const siteId = choices.everySite && format !== 'pdf' ? undefined : site.id;
  const filters: IssueFilters = { siteId, severity, status: issueStatus, assigneeId, overdue };
  const all = useIndex('issues', siteId);
  const found = all && atOnce(filteredIssues(all, filters, today()));
  const open = found?.filter(({ status }) => status !== 'closed').length ?? 0;

  const request = (): ReportRequest =>
    format === 'pdf' ? { kind: 'issueList', filters } : { kind: 'issueLog', filters, format };

  function filter(changed: IssueFilters) {
    const { status, ...rest } = { ...filters, ...changed };
    choose({ ...rest, siteId: site.id, issueStatus: status });
  }

  return (
    <ReportPage {...props} product={FORMAT_NAMES[format]} request={request}>
      <Coverage
        kind={kind}
        title={found ? counted(found.length, 'issue') : 'Counting issues'}
        detail={`${figure(open)} open, on ${siteId ? site.name : 'all your sites'}.`}
      />
      <ChipRow wrap>
        <IssueChips all={all} filters={filters} onFilter={filter} />
      </ChipRow>
      <Choice {...formats} onChange={(next) => choose({ format: next })} />
      {several && format !== 'pdf' && (
        <Card>
          <SwitchRow
            label="Every site"
            description="One log for all the sites that you reach"
            value={!siteId}
            onChange={(on) => choose({ everySite: on || undefined })}
          />
        </Card>
      )}
    </ReportPage>
  );
}
