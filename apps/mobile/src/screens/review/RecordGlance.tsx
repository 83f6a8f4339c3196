import { dotted } from '@emberseal/domain/text/dotted';
import { useState, type ReactNode } from 'react';

import { dateText } from '@emberseal/domain/calendar/dates';
import { SHARED } from '@emberseal/domain/commands/collections';
import { digestOf } from '@emberseal/domain/forms/digest';
import type { Item } from '@emberseal/domain/items/model';
import { keyAnswers } from '@emberseal/domain/records/keyAnswers';
import type { ItemRecord } from '@emberseal/domain/records/model';
import { counted } from '@emberseal/domain/text/counting';

import { useConcerns } from '../../application/items/concerns';
import { usePlaceText } from '../../application/items/places';
import { useRow } from '../../application/rows';
import { Unhurried } from '../../components/Unhurried';
import { useGo } from '../../navigation/useGo';
import { useIsWide } from '../../theme/useIsWide';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { AnswersView } from '../../components/forms/AnswersView';
import { KeyValue } from '../../components/KeyValue';
import { Loading } from '../../components/Loading';
import { PlanExtract } from '../../components/plans/PlanExtract';
import { Screen } from '../../components/Screen';
import { ItemActions } from '../../components/items/ItemActions';
import { PhotoPair } from '../../components/items/PhotoPair';
import { StageBadge } from '../../components/items/StageBadge';
import { StageSteps } from '../../components/items/StageSteps';
import { SystemWarnings } from '../../components/items/SystemWarnings';
import { Text } from '../../components/Text';
import { FollowUpNote } from './FollowUpNote';

const EXTRACT_HEIGHT = 180;

type Subject = Readonly<{ siteId: string; item: Item; record: ItemRecord }>;
type Props = Subject & Readonly<{ footer?: ReactNode; children?: ReactNode }>;

/** A record at a glance: photos, warnings, the answers that matter (or else all), and its pin. */
export function RecordGlance({ footer, children, ...subject }: Props) {
  const { siteId, item, record } = subject;
  const go = useGo();
  const wide = useIsWide();
  const site = useRow(siteId, 'sites', siteId);
  const template = useRow(SHARED, 'templates', record.templateId);
  const place = usePlaceText(siteId, item);
  const [inFull, setInFull] = useState(false);
  if (!template) return <Loading label="Loading the record" />;

  const { id: itemId, pin } = item;
  const answers = { siteId, template, values: record.values };
  const facts = keyAnswers(template, record.values);
  const open = () => go.to('Record', { siteId, itemId, recordId: record.id });
  return (
    <Screen
      title={dotted(item.number, wide && template.name)}
      subtitle={dotted(place, digestOf(template, record.values).location)}
      trailing={wide && <StageBadge record={record} />}
      actions={
        <ItemActions
          {...subject}
          more={[{ label: 'Open record', icon: 'open-in-app', onPress: open }]}
        />
      }
      footer={footer}
    >
      {!wide && <StageSteps workflowId={record.workflowId} stage={record.stage} />}
      <Text variant="small" tone="muted">
        {dotted(
          !wide && template.name,
          site?.name,
          record.createdBy.name,
          dateText(record.createdAt),
        )}
      </Text>
      {children}
      <FollowUpNote {...{ siteId, record, template }} />
      <PhotoPair {...answers} />
      <Concerns {...subject} />
      {facts.length > 0 && (
        <Card gap="small">
          {facts.map(({ label, text, failing }, index) => (
            <KeyValue key={index} label={label} value={text} tone={failing ? 'bad' : undefined} />
          ))}
        </Card>
      )}
      {pin && (
        <PlanExtract
          withNeighbours
          {...{ siteId, pin, itemId }}
          height={EXTRACT_HEIGHT}
          onPress={() => go.to('Plan', { siteId, planId: pin.planId, itemId })}
        />
      )}
      {facts.length > 0 && (
        <ButtonRow>
          <Button
            variant="text"
            label={inFull ? 'Hide answers' : 'All answers'}
            icon={inFull ? 'chevron-up' : 'chevron-down'}
            onPress={() => setInFull(!inFull)}
          />
        </ButtonRow>
      )}
      {(inFull || facts.length === 0) && (
        <Unhurried>
          <AnswersView {...answers} />
        </Unhurried>
      )}
    </Screen>
  );
}

function Concerns({ siteId, record }: Subject) {
  const { warnings, filesToCome } = useConcerns(siteId, record);
  return (
    <>
      <SystemWarnings {...{ siteId, record, warnings }} />
      {filesToCome > 0 && (
        <Banner
          tone="neutral"
          icon="cloud-upload-outline"
          message={`${counted(filesToCome, 'file')} still to come from the device that took ${filesToCome === 1 ? 'it' : 'them'}.`}
        />
      )}
    </>
  );
}
