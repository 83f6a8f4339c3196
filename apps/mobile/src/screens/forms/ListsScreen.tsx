import { useState } from 'react';

import { SHARED } from '@emberseal/domain/commands/collections';
import { formsUsing } from '@emberseal/domain/forms/design/listUsers';
import type { OptionList } from '@emberseal/domain/forms/model';
import { byName } from '@emberseal/domain/text/compareText';
import { counted } from '@emberseal/domain/text/counting';

import { useNewestTemplates } from '../../application/builder/forms';
import { useCommands } from '../../application/commands';
import { useRows } from '../../application/rows';
import { EmptyState } from '../../components/EmptyState';
import { IconDisc } from '../../components/IconDisc';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { UnsentBadge } from '../../components/SyncBadge';
import { ListSheet } from './ListSheet';

export function ListsScreen() {
  const { newId } = useCommands();
  const lists = useRows(SHARED, 'lists');
  const systems = useRows(SHARED, 'systems');
  const forms = useNewestTemplates();
  const [editing, setEditing] = useState<OptionList>();
  const add = () => setEditing({ id: newId(), name: '', options: [] });
  return (
    <Screen
      title="Shared lists"
      subtitle="Options that forms and tested systems have in common"
      scroll={false}
      mainAction={{ label: 'New list', icon: 'plus', onPress: add }}
    >
      {lists && forms && systems ? (
        <>
          <List
            data={[...lists].sort(byName)}
            keyExtractor={({ id }) => id}
            separator="line"
            renderItem={({ item: list }) => (
              <ListRow
                chevron
                title={list.name}
                subtitle={`${counted(list.options.length, 'option')} · used by ${counted(formsUsing(list.id, forms).length, 'form')}`}
                leading={<IconDisc icon="format-list-bulleted" />}
                trailing={<UnsentBadge scope={SHARED} collection="lists" id={list.id} />}
                onPress={() => setEditing(list)}
              />
            )}
            empty={
              <EmptyState
                icon="format-list-bulleted"
                title="No shared lists yet"
                message="Type a list once, such as your substrates, and any form can offer it."
              />
            }
          />
          {editing && (
            <ListSheet
              list={editing}
              {...{ forms, systems }}
              onClose={() => setEditing(undefined)}
            />
          )}
        </>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
