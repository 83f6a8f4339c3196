import { useState } from 'react';

import type { Level } from '@emberseal/domain/access/model';

import { useCommands } from '../../application/commands';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { ListRow } from '../../components/ListRow';
import { notify } from '../../components/notices';
import { SomeOf } from '../../components/SomeOf';
import { GrantSheet, LEVEL_OPTIONS } from './GrantSheet';
import { LEVEL_LOOKS } from './looks';
import { NoRows } from './NoRows';

/** A team and a site, named after whichever of the two the list is of. */
interface Pairing {
  id: string;
  name: string;
  note: string;
  siteId: string;
  teamId: string;
  level: Level | undefined;
}

type Props = Readonly<{ title: 'Sites' | 'Teams'; pairings: readonly Pairing[]; empty: string }>;

const WITHDRAW = { value: 'none', label: 'No access' } as const;

/** The sites of one team, or the teams of one site. */
export function Grants({ title, pairings, empty }: Props) {
  const { run } = useCommands();
  const [adding, setAdding] = useState(false);
  const [changing, setChanging] = useState<Pairing>();
  const granted = pairings.flatMap(({ level, ...rest }) => (level ? { ...rest, level } : []));
  const others = pairings.filter(({ level }) => !level);
  const set = ({ siteId, teamId }: Pairing, level: Level | null) =>
    run('access.set', siteId, { teamId, level });

  async function withdraw(pairing: Pairing) {
    await set(pairing, null);
    notify('Access withdrawn', { undo: () => set(pairing, pairing.level ?? null) });
  }

  return (
    <Card
      rows
      title={title}
      trailing={
        others.length > 0 && (
          <Button variant="text" icon="plus" label="Give access" onPress={() => setAdding(true)} />
        )
      }
    >
      {granted.length === 0 && <NoRows>{empty}</NoRows>}
      <SomeOf list={granted}>
        {(pairing) => (
          <ListRow
            key={pairing.id}
            icon={title === 'Sites' ? 'domain' : 'account-group-outline'}
            title={pairing.name}
            subtitle={pairing.note}
            after={
              <Chip
                icon="chevron-down"
                label={LEVEL_LOOKS[pairing.level].label}
                aria-label={`${LEVEL_LOOKS[pairing.level].label} access: ${pairing.name}`}
                onPress={() => setChanging(pairing)}
              />
            }
          />
        )}
      </SomeOf>
      {adding && (
        <GrantSheet label={title} choices={others} onGrant={set} onClose={() => setAdding(false)} />
      )}
      {changing && (
        <ChoiceSheet
          title={changing.name}
          options={[...LEVEL_OPTIONS, WITHDRAW]}
          selected={[changing.level ?? 'none']}
          onPick={(level) => (level === 'none' ? withdraw(changing) : set(changing, level))}
          onClose={() => setChanging(undefined)}
        />
      )}
    </Card>
  );
}
