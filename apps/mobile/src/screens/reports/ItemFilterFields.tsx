import { inOrder } from '@emberseal/domain/sites/buildings';
import type { Filters } from '@emberseal/reports/request';

import { useClock } from '../../application/commands';
import { useItemSurvey } from '../../application/items/siteItems';
import { useRows } from '../../application/rows';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Choice } from '../../components/Choice';
import { DateField } from '../../components/DateField';
import { FilterChip } from '../../components/FilterChip';
import { periodProblem } from '../../components/periodProblem';
import { Row } from '../../components/Row';
import { SwitchRow } from '../../components/SwitchRow';
import { KINDS, type FormProps } from './kinds';

const FACETS = [
  ['building', 'Building'],
  ['level', 'Level'],
  ['form', 'Form'],
  ['status', 'Status'],
  ['person', 'Installer'],
] as const;

const DATED_BY = [
  { value: 'installed', label: 'Date installed' },
  { value: 'approved', label: 'Date approved' },
] as const;

type Props = FormProps & Readonly<{ filters: Filters }>;

export function ItemFilterFields(props: Props) {
  const { kind, filters, choose } = props;
  const { today } = useClock();
  const offers = (name: keyof Filters) => KINDS[kind].filters.includes(name);
  const dated = Boolean(filters.from ?? filters.until);
  return (
    <>
      <ChipRow wrap>
        {filters.itemId ? (
          <Chip
            selected
            icon="check"
            label="Only this item"
            onPress={() => choose({ kind, itemId: undefined })}
          />
        ) : (
          <Facets {...props} />
        )}
      </ChipRow>
      {offers('from') && !filters.itemId && <Period {...props} />}
      {offers('asAt') && (
        <DateField
          label="As at"
          help="Shows the register as it stood at the end of a past day."
          value={filters.asAt}
          latest={today()}
          onChange={(asAt) => choose({ asAt })}
        />
      )}
      <Card>
        {offers('earlierWork') && !dated && (
          <SwitchRow
            label="Include earlier work"
            description="Installations and repairs that later work has replaced"
            value={filters.earlierWork === true}
            onChange={(on) => choose({ earlierWork: on || undefined })}
          />
        )}
        <SwitchRow
          label="Include drafts, void and deleted"
          description="Items with open defects are never left out for these reasons"
          value={filters.everything === true}
          onChange={(on) => choose({ everything: on || undefined })}
        />
      </Card>
    </>
  );
}

function Facets({ kind, site, filters, choose }: Props) {
  const choices = useItemSurvey(site.id)?.choices ?? [];
  const buildings = useRows(site.id, 'buildings');
  const plans = inOrder(useRows(site.id, 'plans') ?? []).map(({ id, name, buildingId }) => ({
    value: id,
    label: name,
    description: buildings?.find((building) => building.id === buildingId)?.name,
  }));
  return [['planId', 'Plan'] as const, ...FACETS].map(([name, label]) => {
    const options =
      name === 'planId' ? plans : choices.find(({ facet }) => facet === name)?.options;
    if (!options?.length || !KINDS[kind].filters.includes(name)) return null;
    return (
      <FilterChip
        key={name}
        label={label}
        options={options}
        value={filters[name]}
        onChange={(value) => choose({ [name]: value })}
      />
    );
  });
}

function Period({ filters: { from, until, byApproval }, choose }: Props) {
  return (
    <>
      <Row wrap align="flex-start" gap="medium">
        <DateField grow label="Work from" value={from} onChange={(day) => choose({ from: day })} />
        <DateField
          grow
          label="Work until"
          value={until}
          error={periodProblem(from, until)}
          onChange={(day) => choose({ until: day })}
        />
      </Row>
      {Boolean(from ?? until) && (
        <Choice
          label="Going by"
          options={DATED_BY}
          value={byApproval ? 'approved' : 'installed'}
          onChange={(by) => choose({ byApproval: by === 'approved' || undefined })}
        />
      )}
    </>
  );
}
