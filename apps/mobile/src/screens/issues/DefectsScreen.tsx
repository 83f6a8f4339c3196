import { useState } from 'react';

import { SHARED } from '@emberseal/domain/commands/collections';
import { inLibraryOrder } from '@emberseal/domain/issues/defects';
import { DEADLINE_DAYS, type Defect } from '@emberseal/domain/issues/model';
import { counted } from '@emberseal/domain/text/counting';
import { dotted } from '@emberseal/domain/text/dotted';

import { useCommands } from '../../application/commands';
import { useRows } from '../../application/rows';
import { EmptyState } from '../../components/EmptyState';
import { SeverityBadge } from '../../components/issues/SeverityBadge';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { DefectSheet } from './DefectSheet';

export function DefectsScreen() {
  const { newId } = useCommands();
  const defects = useRows(SHARED, 'defects');
  const [editing, setEditing] = useState<Defect>();
  const add = () =>
    setEditing({
      id: newId(),
      name: '',
      severity: 'medium',
      remedy: '',
      days: DEADLINE_DAYS.medium,
    });
  return (
    <Screen
      large
      title="Defect library"
      subtitle="Sets a new issue’s severity, remedy and due date"
      scroll={false}
      mainAction={{ label: 'Add defect', icon: 'plus', onPress: add }}
    >
      {defects ? (
        <List
          data={inLibraryOrder(defects)}
          keyExtractor={({ id }) => id}
          separator="line"
          renderItem={({ item: defect }) => (
            <ListRow
              title={defect.name}
              subtitle={dotted(defect.remedy, `due in ${counted(defect.days, 'day')}`)}
              trailing={<SeverityBadge severity={defect.severity} />}
              chevron
              onPress={() => setEditing(defect)}
            />
          )}
          empty={
            <EmptyState
              icon="book-open-outline"
              title="No defects yet"
              message="Add the faults that your inspectors find most, and an issue takes two taps."
            />
          }
        />
      ) : (
        <Loading />
      )}
      {editing && <DefectSheet defect={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
