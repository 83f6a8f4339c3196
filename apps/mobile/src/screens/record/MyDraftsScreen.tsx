import { StyleSheet, View } from 'react-native';

import { counted } from '@emberseal/domain/text/counting';

import { useUnfinishedForms } from '../../application/keptForms';
import { useMyDrafts } from '../../application/record/myDrafts';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { space } from '../../theme/scale';
import { DraftCard } from './DraftCard';
import { KeptFormCard } from './KeptFormCard';

export function MyDraftsScreen() {
  const drafts = useMyDrafts();
  const unfinished = [...useUnfinishedForms(), ...(drafts ?? [])];
  const none = (
    <EmptyState
      icon="clipboard-check-outline"
      title="No drafts"
      message="Records that you start and do not submit wait here, with what each still needs."
    />
  );
  return (
    <Screen
      title="My drafts"
      subtitle={unfinished.length ? `${counted(unfinished.length, 'draft')} to finish` : undefined}
      scroll={false}
    >
      <List
        data={unfinished}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          'title' in item ? <KeptFormCard form={item} /> : <DraftCard draft={item} />
        }
        header={<View style={styles.above} />}
        separator="medium"
        empty={drafts ? none : <Loading />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ above: { height: space.medium } });
