import type { IssueFilters } from '@emberseal/domain/issues/log';

import { useSitesByName } from '../../application/sites/siteLists';
import { ChipRow } from '../../components/ChipRow';
import { FilterChip } from '../../components/FilterChip';
import { IconButton } from '../../components/IconButton';
import { IssueChips } from '../../components/issues/IssueChips';
import { namedOption } from '../../components/options';
import { Row } from '../../components/Row';
import { SearchBox } from '../../components/SearchBox';
import { Stack } from '../../components/Stack';
import { useGo } from '../../navigation/useGo';
import type { LogView } from './useLogView';

type Props = Readonly<{
  view: LogView;
  acrossSites?: boolean;
  onFilter: (change: IssueFilters) => void;
}>;

export function LogToolbar({ view, acrossSites, onFilter }: Props) {
  const { filters, ticks } = view;
  const { active, archived } = useSitesByName();
  const go = useGo();

  function share() {
    const { status: issueStatus, ...rest } = filters;
    const everySite = !filters.siteId && active.length + archived.length > 1;
    const across = everySite && { everySite, format: 'xlsx' };
    go.to('Reports', { ...rest, ...across, issueStatus, kind: 'issues' });
  }

  if (view.all?.length === 0 && !(acrossSites && filters.siteId)) return null;
  return (
    <>
      <Row gap="tiny">
        <Stack grow>
          <SearchBox label="Search issues" value={view.query} onChangeText={view.setQuery} />
        </Stack>
        <IconButton icon="export-variant" label="Share issue list" onPress={share} />
        {view.writableSites.length > 0 && (
          <IconButton
            icon="checkbox-multiple-marked-outline"
            label="Select issues"
            selected={ticks.ticked !== null}
            onPress={ticks.startOrStop}
          />
        )}
      </Row>
      <ChipRow>
        {acrossSites && (
          <FilterChip
            label="Site"
            options={[...active, ...archived].map(({ site }) => namedOption(site))}
            value={filters.siteId}
            onChange={(siteId) => onFilter({ siteId })}
          />
        )}
        <IssueChips all={view.all} filters={filters} onFilter={onFilter} />
      </ChipRow>
    </>
  );
}
