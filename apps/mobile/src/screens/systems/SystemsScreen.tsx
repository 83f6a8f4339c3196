import { dotted } from '@emberseal/domain/text/dotted';
import { useState } from 'react';

import { SHARED } from '@emberseal/domain/commands/collections';
import { systemName, systemsMatching } from '@emberseal/domain/systems/model';
import { compareText } from '@emberseal/domain/text/compareText';

import { useCan, useCommands } from '../../application/commands';
import { useRows } from '../../application/rows';
import type { Action } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconDisc } from '../../components/IconDisc';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { SplitView } from '../../components/SplitView';
import { useRowOpener } from '../../components/useRowOpener';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useIsWide } from '../../theme/useIsWide';
import { SystemBadges } from './SystemBadges';
import { SystemEditor } from './SystemEditor';
import { SystemEntry } from './SystemEntry';

export function SystemsScreen({ route, navigation }: ScreenProps<'Systems'>) {
  const go = useGo();
  const wide = useIsWide();
  const mayEdit = useCan('system.save');
  const { newId } = useCommands();
  const systems = useRows(SHARED, 'systems');
  const [query, setQuery] = useState('');
  const [addingId, setAddingId] = useState<string>();
  const opened = systems?.find(({ id }) => id === route.params?.systemId);
  const entry = opened && <SystemEntry key={opened.id} system={opened} />;
  const found = systemsMatching(systems ?? [], query).sort((a, b) =>
    compareText(systemName(a), systemName(b)),
  );
  const open = useRowOpener({
    opened: route.params?.systemId,
    first: found[0]?.id,
    beside: (systemId) => navigation.setParams({ systemId }),
    alone: (systemId) => go.push('Systems', { systemId }),
  });
  const stocked = Boolean(systems?.length);
  const add: Action | false = mayEdit && {
    label: 'Add system',
    icon: 'plus',
    onPress: () => setAddingId(newId()),
  };
  if (entry && !wide) return entry;

  const list = (
    <Screen
      large
      title="Tested systems"
      subtitle="Records are checked against the scope of each"
      scroll={false}
      toolbar={
        stocked && <SearchBox label="Search tested systems" value={query} onChangeText={setQuery} />
      }
      mainAction={stocked && add}
    >
      {systems ? (
        <List
          data={found}
          criteria={query}
          keyExtractor={({ id }) => id}
          separator="line"
          renderItem={({ item: system }) => (
            <ListRow
              chevron
              title={system.reference}
              subtitle={dotted(system.maker, system.description)}
              leading={<IconDisc icon="book-check-outline" />}
              trailing={<SystemBadges system={system} />}
              selected={system === opened}
              onPress={() => open(system.id)}
            />
          )}
          empty={
            stocked ? (
              <EmptyState
                icon="book-search-outline"
                title="Nothing matches"
                message="Try a maker or a reference."
              />
            ) : (
              <EmptyState
                icon="book-check-outline"
                title="No tested systems yet"
                message={`${mayEdit ? 'Add' : 'A manager adds'} the details that you build to, and forms warn when work falls outside them.`}
                action={add}
              />
            )
          }
        />
      ) : (
        <Loading />
      )}
      {addingId && (
        <SystemEditor
          systemId={addingId}
          onSaved={() => open(addingId)}
          onClose={() => setAddingId(undefined)}
        />
      )}
    </Screen>
  );
  return <SplitView list={list} detail={entry} />;
}
