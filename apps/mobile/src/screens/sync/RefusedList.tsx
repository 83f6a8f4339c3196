import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { buildsOn } from '@emberseal/domain/commands/ordering';

import type { QueuedWork } from '../../application/sync/queuedWork';
import { useRefusedWork } from '../../application/sync/useRefusedWork';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirm } from '../../components/dialogs';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { SectionHeading } from '../../components/SectionHeading';
import { SomeOf } from '../../components/SomeOf';
import { space } from '../../theme/scale';
import { ContentSheet, whereAndWhen } from './ContentSheet';

export function RefusedList({ refused }: Readonly<{ refused: readonly QueuedWork[] }>) {
  const { retryAll } = useRefusedWork();
  if (refused.length === 0) return null;
  const queued = refused.filter(({ shelf }) => !shelf);
  return (
    <>
      <SectionHeading
        title="Refused changes"
        trailing={
          queued.length > 1 && <Button variant="text" label="Retry all" onPress={retryAll} />
        }
      />
      <SomeOf list={refused}>{(work) => <RefusedCard key={work.id} work={work} />}</SomeOf>
    </>
  );
}

function RefusedCard({ work }: Readonly<{ work: QueuedWork }>) {
  const { retry, skip, share, discard } = useRefusedWork();
  const [refused, ...waiting] = work.commands;
  const [reading, setReading] = useState(false);

  async function discardOnPurpose() {
    const sure = await confirm({
      title: `Discard ${work.title}?`,
      message: 'Its answers and files are only on this device. Export it first to keep a copy.',
      confirmLabel: 'Discard for good',
      danger: true,
    });
    if (sure) await discard(work);
  }

  return (
    <Card gap="small" style={styles.card}>
      <ListRow title={work.title} subtitle={whereAndWhen(work)} onPress={() => setReading(true)} />
      <Banner tone="bad" message={`${work.refusal} Your work is kept on this device.`} />
      <Row wrap>
        {!work.shelf && <Button variant="outlined" label="Retry" onPress={() => retry(work)} />}
        {waiting.some((command) => !buildsOn(command, refused)) && (
          <Button variant="outlined" label="Send the later changes" onPress={() => skip(work)} />
        )}
        <Button variant="outlined" label="Export" onPress={() => share(work)} />
        <Button variant="danger" label="Discard" onPress={discardOnPurpose} />
      </Row>
      {reading && <ContentSheet work={work} onClose={() => setReading(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: space.small } });
