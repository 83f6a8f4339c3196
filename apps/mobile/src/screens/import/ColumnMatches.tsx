import type { Column } from '@emberseal/reports/register/model';

import type { Previewing } from '../../application/import/usePreview';
import { Card } from '../../components/Card';
import { SomeOf } from '../../components/SomeOf';
import { MatchRow } from './MatchRow';

const examplesOf = ({ values }: Column) =>
  values
    .slice(0, 4)
    .filter((value) => value !== null)
    .join(' · ') || 'Empty';

export function ColumnMatches({
  previewing: { preview, setTarget },
}: Readonly<{ previewing: Previewing }>) {
  const options = preview.targets.map(({ id, label }) => ({ value: id, label }));
  return (
    <Card title="Where each column goes" gap="medium">
      <SomeOf list={preview.rows.columns}>
        {({ column, target }) => (
          <MatchRow
            key={column.name}
            written={column.name}
            detail={examplesOf(column)}
            options={options}
            value={target.id}
            onChange={(id) => setTarget(column.name, id)}
          />
        )}
      </SomeOf>
    </Card>
  );
}
