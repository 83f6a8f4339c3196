import { useCan } from '../../application/commands';
import { useFormsOnOffer } from '../../application/forms/library';
import { EmptyState } from '../../components/EmptyState';
import { IconDisc } from '../../components/IconDisc';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { useGo } from '../../navigation/useGo';

type Props = Readonly<{ title: string; onPick: (formId: string) => void; onClose: () => void }>;

export function FormChooser({ title, onPick, onClose }: Props) {
  const go = useGo();
  const forms = useFormsOnOffer();
  const mayBuild = useCan('form.publish');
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
        data={forms ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ListRow
            chevron
            leading={<IconDisc icon="form-select" />}
            title={item.name}
            onPress={() => onPick(item.id)}
          />
        )}
        separator="line"
        empty={forms ? none : <Loading />}
      />
    </Screen>
  );
}
