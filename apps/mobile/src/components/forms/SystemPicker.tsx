import { useState } from 'react';

import { LIMITS } from '@emberseal/domain/limits';
import type { Facts } from '@emberseal/domain/systems/facts';
import {
  choiceOf,
  systemName,
  systemsMatching,
  type SystemChoice,
  type TestedSystem,
} from '@emberseal/domain/systems/model';
import { warningName } from '@emberseal/domain/systems/warningName';
import { rankSystems, verdictText } from '@emberseal/domain/systems/warnings';

import { Badge } from '../Badge';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { EmptyState } from '../EmptyState';
import { List } from '../List';
import { OptionRow } from '../OptionRow';
import { Row } from '../Row';
import { SearchBox } from '../SearchBox';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

type Props = Readonly<{
  title: string;
  systems: readonly TestedSystem[];
  facts: readonly Facts[];
  choice: SystemChoice | undefined;
  onChange: (choice: SystemChoice | undefined) => void;
  onClose: () => void;
}>;

const NOT_LISTED: SystemChoice = { systemId: null, maker: '', reference: '', revision: '' };

export function SystemPicker({ title, systems, facts, choice, onChange, onClose }: Props) {
  const [query, setQuery] = useState('');
  const [typed, setTyped] = useState<SystemChoice>();
  const [attempted, setAttempted] = useState(false);

  function pick(picked: SystemChoice | undefined) {
    onClose();
    onChange(picked);
  }

  // Both steps are one sheet, since iOS cannot present a second while the first is leaving.
  if (typed) {
    const [maker, reference] = [typed.maker.trim(), typed.reference.trim()];
    const accept = () =>
      maker && reference ? pick({ ...typed, maker, reference }) : setAttempted(true);
    const input = (name: 'maker' | 'reference') => ({
      required: true,
      maxLength: LIMITS.nameCharacters,
      value: typed[name],
      error: attempted && !typed[name].trim() ? `Type the ${name}.` : undefined,
      onChangeText: (text: string) => setTyped({ ...typed, [name]: text }),
    });
    return (
      <Sheet
        title="Not listed"
        subtitle="Whoever approves this record will see a warning."
        onClose={onClose}
        footer={<Button label="Use this system" onPress={accept} />}
      >
        <TextField label="Maker" {...input('maker')} />
        <TextField label="Reference" {...input('reference')} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={title}
      subtitle={systems.length > 0 ? 'Best matches for your answers come first.' : undefined}
      scroll={false}
      onClose={onClose}
      toolbar={
        systems.length > 0 && (
          <SearchBox label="Search tested systems" value={query} onChangeText={setQuery} />
        )
      }
      footer={
        <ButtonRow>
          {choice && <Button variant="outlined" label="Clear" onPress={() => pick(undefined)} />}
          <Button
            variant="outlined"
            label="Not listed"
            onPress={() => setTyped(choice?.systemId === null ? choice : NOT_LISTED)}
          />
        </ButtonRow>
      }
    >
      <List
        data={rankSystems(systemsMatching(systems, query), facts)}
        criteria={query}
        keyExtractor={({ system }) => system.id}
        renderItem={({ item: { system, ...check } }) => (
          <OptionRow
            role="radio"
            label={systemName(system)}
            description={system.description}
            checked={system.id === choice?.systemId}
            onPress={() => pick(choiceOf(system))}
          >
            <Row wrap gap="tiny">
              {check.warnings.length === 0 && (
                <Badge
                  tone={check.compared > 0 ? 'accent' : 'neutral'}
                  icon="information-outline"
                  label={verdictText(check)}
                />
              )}
              {[...new Set(check.warnings.map(warningName))].map((name) => (
                <Badge key={name} tone="waiting" icon="alert-outline" label={name} />
              ))}
            </Row>
          </OptionRow>
        )}
        empty={
          <EmptyState
            icon="book-search-outline"
            title={systems.length > 0 ? 'Nothing matches' : 'No tested systems yet'}
            message="Choose Not listed to type the maker and reference."
          />
        }
      />
    </Sheet>
  );
}
