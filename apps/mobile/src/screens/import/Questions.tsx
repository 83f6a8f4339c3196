import type { Previewing } from '../../application/import/usePreview';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Choice } from '../../components/Choice';

/** Columns whose dates or numbers could be read either way. */
export function Questions({ previewing }: Readonly<{ previewing: Previewing }>) {
  const { preview, choices, unanswered, setWay } = previewing;
  const doubts = preview.rows.columns.flatMap(({ column, notation }) =>
    notation?.doubt ? { name: column.name, ...notation.doubt } : [],
  );
  if (doubts.length === 0) return null;
  const needed = unanswered.length > 0 && (
    <Badge tone="waiting" icon="help" label="Answer to import" />
  );
  return (
    <Card title="Which is meant?" trailing={needed} gap="medium">
      {doubts.map(({ name, value, readings }) => (
        <Choice
          key={name}
          label={`${name}: ${value}`}
          help="The whole column is read the same way."
          options={readings.map(({ way, text }) => ({ value: way, label: text }))}
          value={choices.ways.get(name)}
          onChange={(way) => setWay(name, way)}
        />
      ))}
    </Card>
  );
}
