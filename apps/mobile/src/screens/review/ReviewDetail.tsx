import { dequal } from 'dequal';
import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';

import type { Item } from '@emberseal/domain/items/model';
import type { ItemRecord } from '@emberseal/domain/records/model';
import type { Step } from '@emberseal/domain/workflows/stages';

import { useTransitions } from '../../application/items/stages';
import type { Waiting } from '../../application/review/queue';
import { useRow } from '../../application/rows';
import { useMe } from '../../application/session';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { TransitionButtons } from '../../components/items/TransitionButtons';
import { useTakeStep } from '../../components/items/useTakeStep';
import { LoadingScreen } from '../../components/LoadingScreen';
import { Screen } from '../../components/Screen';
import { useAction } from '../../components/useAction';
import { RecordGlance } from './RecordGlance';
import { useKeys } from './useKeys';

/** A decision lands on the next record, which the second half of a double tap must not approve. */
const GLANCE_MS = 300;

export const ReviewDetail = memo(function ReviewDetail({ entry }: Readonly<{ entry: Waiting }>) {
  const { siteId, step } = entry;
  const me = useMe();
  const item = useRow(siteId, 'items', entry.id);
  const record = useRow(siteId, 'records', entry.recordId);
  if (record === null) {
    return (
      <Screen title={entry.number}>
        <EmptyState
          icon="cloud-download-outline"
          title="This record is still to download"
          message="It opens here as soon as it reaches this device."
        />
      </Screen>
    );
  }
  if (!item || !record) return <LoadingScreen title={entry.number} />;
  const subject = { siteId, item, record };
  return (
    <RecordGlance
      {...subject}
      footer={<Decision key={record.version} {...subject} onward={step} />}
    >
      {step.direction === 'approve' && entry.by.id === me.id && (
        <Banner
          icon="account-check-outline"
          message="This is your own work. If you approve it, it will show as self-approved."
        />
      )}
    </RecordGlance>
  );
}, dequal);

type DecisionProps = Readonly<{ siteId: string; item: Item; record: ItemRecord; onward: Step }>;

function Decision({ siteId, item, record, onward }: DecisionProps) {
  const [seen, setSeen] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSeen(true), GLANCE_MS);
    return () => clearTimeout(timer);
  }, []);

  const { run: take } = useAction(useTakeStep(siteId, item, record));
  const back = useTransitions(siteId, record).find(({ direction }) => direction === 'back');
  useKeys(seen ? { a: () => take(onward), s: back && (() => take(back)) } : {});
  return (
    <View style={{ pointerEvents: seen ? 'auto' : 'none' }}>
      <TransitionButtons siteId={siteId} item={item} record={record} />
    </View>
  );
}
