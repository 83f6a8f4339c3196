import { useState } from 'react';

import { SHARED } from '@emberseal/domain/commands/collections';
import { formsUsing } from '@emberseal/domain/forms/design/listUsers';
import type { OptionList } from '@emberseal/domain/forms/model';
import { byName } from '@emberseal/domain/text/compareText';
import { counted } from '@emberseal/domain/text/counting';
import { dotted } from '@emberseal/domain/text/dotted';

import { useNewestTemplates } from '../../application/builder/forms';
import { useCommands } from '../../application/commands';
import { useRows } from '../../application/rows';
import { Library } from '../../components/builder/Library';
import { LibraryCard } from '../../components/builder/LibraryCard';
import { UsedByBadge } from '../../components/builder/UsedByBadge';
import { EmptyState } from '../../components/EmptyState';
import { UnsentBadge } from '../../components/SyncBadge';
import { Text } from '../../components/Text';
import { ListSheet } from './ListSheet';

const OPTIONS_GLIMPSED = 30;

export function ListsScreen() {
  const { newId } = useCommands();
  const lists = useRows(SHARED, 'lists');
  const systems = useRows(SHARED, 'systems');
  const forms = useNewestTemplates();
  const [editing, setEditing] = useState<OptionList>();
  const add = () => setEditing({ id: newId(), name: '', options: [] });
  return (
    <Library
      title="Shared lists"
      subtitle="Options that several forms have in common"
      mainAction={{ label: 'New list', icon: 'plus', onPress: add }}
      entries={lists && forms && [...lists].sort(byName)}
      card={(list) => (
        <LibraryCard
          icon="format-list-bulleted"
          title={list.name}
          subtitle={counted(list.options.length, 'option')}
          badges={
            <>
              <UsedByBadge forms={formsUsing(list.id, forms ?? []).length} />
              <UnsentBadge scope={SHARED} collection="lists" id={list.id} />
            </>
          }
          onPress={() => setEditing(list)}
        >
          <Text variant="small" tone="muted" numberOfLines={3}>
            {dotted(...list.options.slice(0, OPTIONS_GLIMPSED))}
          </Text>
        </LibraryCard>
      )}
      empty={
        <EmptyState
          icon="format-list-bulleted"
          title="No shared lists yet"
          message="Type a list once, such as your substrates, and any form can offer it."
        />
      }
    >
      {editing && forms && systems && (
        <ListSheet list={editing} {...{ forms, systems }} onClose={() => setEditing(undefined)} />
      )}
    </Library>
  );
}
