import type { Term, Vocabulary } from '@emberseal/reports/register/mapping/Glossary';
import { LEAVE_BLANK } from '@emberseal/reports/register/mapping/model';

import type { Previewing } from '../../application/import/usePreview';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import type { Option } from '../../components/options';
import { SomeOf } from '../../components/SomeOf';
import { Text } from '../../components/Text';
import { MatchRow } from './MatchRow';

function optionsFor({ options, open }: Vocabulary, { written, suggested }: Term): Option[] {
  const named = new Set([suggested?.trim(), open && written, ...options]);
  return [
    ...[...named].flatMap((value) => (value ? { value, label: value } : [])),
    {
      value: LEAVE_BLANK,
      label: 'Leave blank',
      description: 'The words are still kept as a note.',
    },
  ];
}

function standingOf({ written, suggested, choice }: Term): string {
  if (choice === undefined) return 'Needs a match';
  if (choice === written) return 'Kept as written';
  return choice === suggested ? 'Suggested' : '';
}

export function ValueMatches({
  previewing: { preview, setTerm },
}: Readonly<{ previewing: Previewing }>) {
  const columns = preview.rows.columns.flatMap(({ column, glossary }) =>
    glossary?.terms.size ? { name: column.name, glossary } : [],
  );
  if (columns.length === 0) {
    return (
      <EmptyState
        icon="check"
        tone="good"
        title="No value needs matching"
        message="Nothing in this file has to be chosen from a list of options."
      />
    );
  }
  return (
    <>
      <Text tone="muted">Match each value once, and every row that has it follows.</Text>
      {columns.map(({ name, glossary: { terms, vocabulary } }) => (
        <Card key={name} title={name} gap="medium">
          <SomeOf list={[...terms.values()]}>
            {(term) => (
              <MatchRow
                key={term.key}
                written={term.written}
                detail={standingOf(term)}
                options={optionsFor(vocabulary, term)}
                open={vocabulary.open}
                value={term.choice}
                onChange={(choice) => setTerm(term.key, choice)}
              />
            )}
          </SomeOf>
        </Card>
      ))}
    </>
  );
}
