import { dateText } from '@emberseal/domain/calendar/dates';
import { counted } from '@emberseal/domain/text/counting';
import { dotted } from '@emberseal/domain/text/dotted';
import { StyleSheet } from 'react-native';

import { useSentBack, type SentBack } from '../../application/items/myWork';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { THUMBNAIL_SIZE } from '../../components/items/ItemRow';
import { RecordThumbnail } from '../../components/items/RecordThumbnail';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { useGo } from '../../navigation/useGo';
import { space } from '../../theme/scale';

export function SentBackScreen() {
  const entries = useSentBack();
  return (
    <Screen
      scroll={false}
      title="Sent back"
      subtitle={entries?.length ? `${counted(entries.length, 'record')} to put right` : undefined}
    >
      {!entries && <Loading />}
      {entries?.length === 0 && (
        <EmptyState
          icon="undo"
          title="Nothing has been sent back"
          message="If a reviewer returns one of your records, it appears here with their reason."
        />
      )}
      {entries && entries.length > 0 && (
        <List
          data={entries}

          keyExtractor={({ recordId }) => recordId}
          renderItem={({ item }) => <SentBackCard {...item} />}
        />
      )}
    </Screen>
  );
}

function SentBackCard({ id: itemId, siteId, recordId, sentBack, ...entry }: Readonly<SentBack>) {
  const go = useGo();
  return (
    <Card gap="tiny" style={styles.card}>
      <ListRow
        title={dotted(entry.number, entry.formName)}
        subtitle={dotted(entry.siteName, entry.location)}
        leading={<RecordThumbnail siteId={siteId} digest={entry} size={THUMBNAIL_SIZE} />}
        onPress={() => go.to('Record', { siteId, itemId, recordId })}
      />
      <Banner
        tone="waiting"
        icon="undo"
        title={dotted(sentBack.by.name, dateText(sentBack.at))}
        message={sentBack.reason ?? 'No reason was given.'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: space.medium, paddingTop: space.small } });
