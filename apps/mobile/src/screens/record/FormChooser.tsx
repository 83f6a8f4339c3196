import { SHARED } from '@emberseal/domain/commands/collections';
import { fieldsOf } from '@emberseal/domain/forms/fields';
import { templateIdInUse, type Form, type Template } from '@emberseal/domain/forms/model';

import { useCan } from '../../application/commands';
import { useFormsOnOffer } from '../../application/forms/library';
import { useRow } from '../../application/rows';
import { EmptyState } from '../../components/EmptyState';
import { IconDisc } from '../../components/IconDisc';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { useGo } from '../../navigation/useGo';
import { useIsCramped } from '../../theme/useIsWide';

type Props = Readonly<{
  title: string;
  siteId: string;
  itemId: string;
  onPick: (formId: string) => void;
  onClose: () => void;
}>;

/** For an item that has a record already, its form comes first. */
export function FormChooser({ title, siteId, itemId, onPick, onClose }: Props) {
  const go = useGo();
  const forms = useFormsOnOffer();
  const mayBuild = useCan('form.publish');
  const lastId = useRow(siteId, 'items', itemId)?.current?.formId;
  const isLast = ({ id }: Form) => id === lastId;
  const none = (
    <EmptyState
      icon="form-select"
      title="No forms to fill in"
      message="An admin publishes the forms that records are made on."
      action={mayBuild && { label: 'Open forms', onPress: () => go.to('Forms') }}
    />
  );
  return (
    <Screen title={title} subtitle="Choose a form" scroll={false} onBack={onClose}>
      <List
        data={[...(forms ?? [])].sort((one, other) => Number(isLast(other)) - Number(isLast(one)))}
        keyExtractor={({ id }) => id}
        renderItem={({ item: form }) => (
          <FormRow form={form} last={isLast(form)} onPress={() => onPick(form.id)} />
        )}
        separator="line"
        empty={forms ? none : <Loading />}
      />
    </Screen>
  );
}

const PURPOSES = {
  work: { icon: 'wall', words: 'Work that you install or repair' },
  check: { icon: 'clipboard-check-outline', words: 'A check that passes or fails' },
  other: { icon: 'text-box-search-outline', words: 'What you find or do on site' },
} as const;

function purposeOf(template: Template | null | undefined) {
  if (template?.check) return PURPOSES.check;
  const namesSystem = template && fieldsOf(template).some(({ type }) => type === 'system');
  return namesSystem ? PURPOSES.work : PURPOSES.other;
}

type RowProps = Readonly<{ form: Form; last: boolean; onPress: () => void }>;

function FormRow({ form, last, onPress }: RowProps) {
  const { icon, words } = purposeOf(useRow(SHARED, 'templates', templateIdInUse(form)));
  return (
    <ListRow
      chevron={!useIsCramped()}
      leading={<IconDisc icon={icon} />}
      title={form.name}
      subtitle={last ? 'Used last time on this item' : words}
      onPress={onPress}
    />
  );
}
