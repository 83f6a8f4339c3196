import { useMemo } from 'react';

import { UNASSIGNED, UNRESOLVED, type IssueFilters } from '@emberseal/domain/issues/log';
import { PROGRESS_NAMES } from '@emberseal/domain/issues/wording';

import { useMe } from '../../application/session';
import { useSitesByName } from '../../application/sites/siteLists';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FilterChip } from '../../components/FilterChip';
import { IconButton } from '../../components/IconButton';
import { SEVERITY_OPTIONS } from '../../components/issues/issueLooks';
import { Row } from '../../components/Row';
import { SearchBox } from '../../components/SearchBox';
import { Stack } from '../../components/Stack';
import type { LogView } from './useLogView';

const STATUS_OPTIONS = [
  { value: UNRESOLVED, label: 'Not closed' },
  ...Object.entries(PROGRESS_NAMES).map(([value, label]) => ({ value, label })),
];

type Props = Readonly<{
  view: LogView;
  acrossSites?: boolean;
  onFilter: (change: IssueFilters) => void;
}>;

export function LogToolbar({ view, acrossSites, onFilter }: Props) {
  const { filters, ticks } = view;
  const { active, archived } = useSitesByName();
  const assignees = useAssigneeOptions(view);
  return (
    <>
      <Row gap="tiny">
        <Stack grow>
          <SearchBox label="Search issues" value={view.query} onChangeText={view.setQuery} />
        </Stack>
        {view.writableSites.length > 0 && (
          <IconButton
            icon="checkbox-multiple-marked-outline"
            label="Select issues"
            selected={ticks.ticked !== null}
            onPress={() => (ticks.ticked ? ticks.stop() : ticks.tick([]))}
          />
        )}
      </Row>
      <ChipRow>
        {acrossSites && (
          <FilterChip
            label="Site"
            options={[...active, ...archived].map(({ site }) => ({
              value: site.id,
              label: site.name,
            }))}
            value={filters.siteId}
            onChange={(siteId) => onFilter({ siteId })}
          />
        )}
        <FilterChip
          label="Severity"
          options={SEVERITY_OPTIONS}
          value={filters.severity}
          onChange={(severity) => onFilter({ severity })}
        />
        <FilterChip
          label="Status"
          options={STATUS_OPTIONS}
          value={filters.status}
          onChange={(status) => onFilter({ status })}
        />
        <FilterChip
          label="Assignee"
          options={assignees}
          value={filters.assigneeId}
          onChange={(assigneeId) => onFilter({ assigneeId })}
        />
        <Chip
          label="Overdue"
          selected={filters.overdue === true}
          onPress={() => onFilter({ overdue: filters.overdue ? undefined : true })}
        />
      </ChipRow>
    </>
  );
}

/** Taken from the issues themselves, because a viewer cannot list the organisation's people. */
function useAssigneeOptions({ all }: LogView) {
  const me = useMe();
  return useMemo(() => {
    const others = new Map<string, string>();
    for (const { assignee } of all ?? []) if (assignee) others.set(assignee.id, assignee.name);
    others.delete(me.id);
    return [
      { value: me.id, label: 'Me' },
      { value: UNASSIGNED, label: 'Unassigned' },
      ...[...others]
        .map(([value, label]) => ({ value, label }))
        .sort((a, b) => a.label.localeCompare(b.label)),
    ];
  }, [all, me.id]);
}
