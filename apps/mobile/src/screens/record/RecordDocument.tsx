import { dateTimeText } from '@emberseal/domain/calendar/dates';
import { SHARED } from '@emberseal/domain/commands/collections';
import type { Template } from '@emberseal/domain/forms/model';
import { issueWording } from '@emberseal/domain/forms/outcome';
import type { Item } from '@emberseal/domain/items/model';
import { statusOf } from '@emberseal/domain/items/status';
import type { ItemRecord } from '@emberseal/domain/records/model';
import { isLocked } from '@emberseal/domain/records/rules';

import { useCan } from '../../application/commands';
import { useConcerns } from '../../application/items/concerns';
import { usePlaceText } from '../../application/items/places';
import { useTransitions } from '../../application/items/stages';
import { isEditable } from '../../application/record/openRecord';
import { useRow } from '../../application/rows';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { AnswersView } from '../../components/forms/AnswersView';
import { IconButton } from '../../components/IconButton';
import { ItemActions } from '../../components/items/ItemActions';
import { PhotoPair } from '../../components/items/PhotoPair';
import { StageHeader } from '../../components/items/StageHeader';
import { StatusBadge } from '../../components/items/StatusBadge';
import { SystemWarnings } from '../../components/items/SystemWarnings';
import { TransitionButtons } from '../../components/items/TransitionButtons';
import { NotOnDevice } from '../../components/NotOnDevice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { UnsentBadge } from '../../components/SyncBadge';
import { Text } from '../../components/Text';
import { Trailed } from '../../components/Trailed';
import { useGo } from '../../navigation/useGo';
import { ItemDetails } from './ItemDetails';

type Props = Readonly<{
  siteId: string;
  itemId: string;
  recordId?: string;
  onEdit: () => void;
  onClose: () => void;
}>;

export function RecordDocument({ siteId, itemId, recordId: wanted, onEdit, onClose }: Props) {
  const item = useRow(siteId, 'items', itemId);
  const recordId = wanted && item?.recordIds.includes(wanted) ? wanted : item?.current?.recordId;
  const record = useRow(siteId, 'records', recordId);
  const template = useRow(SHARED, 'templates', record?.templateId);
  const editable = useCan('record.edit', siteId) && record && isEditable(record);
  const decides = useTransitions(siteId, record ?? null).length > 0;
  const edit = { label: 'Edit answers', icon: 'pencil-outline', onPress: onEdit } as const;
  // A reviewer's footer is kept for the decision. Work that was sent back is there to be edited.
  const editsAbove = editable && decides && record.moved?.direction !== 'back';

  if (!item || record === undefined || (recordId && !template)) {
    return (
      <NotOnDevice
        thing="Record"
        loading={[item, record, template].includes(undefined)}
        onBack={onClose}
      />
    );
  }
  return (
    <Screen
      title={item.number}
      subtitle={template?.name}
      trailing={<UnsentBadge scope={siteId} collection="items" id={itemId} />}
      actions={
        <>
          {editsAbove && <IconButton {...edit} />}
          <ItemActions {...{ siteId, item, record }} />
        </>
      }
      onBack={onClose}
      footer={
        editable && (
          <>
            {!editsAbove && <Button variant="outlined" {...edit} />}
            <TransitionButtons {...{ siteId, item, record }} />
          </>
        )
      }
    >
      {record && template ? (
        <RecordBody {...{ siteId, item, record, template }} />
      ) : (
        <NoRecord {...{ siteId, item }} />
      )}
      <ItemDetails {...{ siteId, item, recordId }} />
    </Screen>
  );
}

type BodyProps = Readonly<{
  siteId: string;
  item: Item;
  record: ItemRecord;
  template: Template;
}>;

function RecordBody({ siteId, item, record, template }: BodyProps) {
  const go = useGo();
  const place = usePlaceText(siteId, item);
  const { warnings } = useConcerns(siteId, record);
  const current = item.current?.recordId === record.id;
  const mayRaise =
    useCan('issue.raise', siteId) && current && !item.deleted && item.openIssueIds.length === 0;
  const failing = issueWording(template, record.values);
  return (
    <>
      <StageHeader {...{ siteId, item, record }} />
      <Row>
        <Trailed by={current && <StatusBadge status={statusOf(item)} deleted={item.deleted} />}>
          <Text variant="small" tone="muted">
            {place ? `${place}\n` : null}
            {record.createdBy.name} · {dateTimeText(record.createdAt)}
          </Text>
        </Trailed>
      </Row>
      <PhotoPair {...{ siteId, template }} values={record.values} />
      {failing && (
        <Banner
          tone="bad"
          title="Failing answers"
          message={
            current && isLocked(record) && statusOf(item) === 'defective'
              ? `${failing.description}\nThe item stays Defective until a follow-up records new work.`
              : failing.description
          }
          action={
            mayRaise && {
              label: 'Raise issue',
              onPress: () => go.to('NewIssue', { siteId, itemId: item.id }),
            }
          }
        />
      )}
      <SystemWarnings {...{ siteId, record, warnings }} />
      <AnswersView {...{ siteId, template }} values={record.values} />
      <Text variant="small" tone="muted">
        Recorded on version {template.version} of {template.name}
      </Text>
    </>
  );
}

function NoRecord({ siteId, item }: Pick<BodyProps, 'siteId' | 'item'>) {
  const go = useGo();
  const start = () => go.to('Record', { siteId, itemId: item.id, followUp: 'work' });
  return (
    <Banner
      tone="neutral"
      icon="clipboard-text-outline"
      message="No work has been recorded on this item yet."
      action={useCan('record.followUp', siteId) && { label: 'Record work', onPress: start }}
    />
  );
}
