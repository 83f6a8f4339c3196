import { SHARED } from '@emberseal/domain/commands/collections';
import { everyFieldOf } from '@emberseal/domain/forms/fields';
import { counted } from '@emberseal/domain/text/counting';

import { Badge } from '../../components/Badge';
import { DraftBadge } from '../../components/builder/DraftBadge';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { IconDisc } from '../../components/IconDisc';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Loading } from '../../components/Loading';
import { Menu } from '../../components/Menu';
import { Screen } from '../../components/Screen';
import { UnsentBadge } from '../../components/SyncBadge';
import { useGo } from '../../navigation/useGo';
import { useForms, type ListedForm } from './useForms';

export function FormsScreen() {
  const go = useGo();
  const { forms, create, importForm, actionsOn } = useForms();
  return (
    <Screen
      large
      title="Forms"
      subtitle="What is asked about each seal, door and damper"
      scroll={false}
      mainAction={{ label: 'New form', icon: 'plus', onPress: create }}
      toolbar={
        <ChipRow>
          <Chip icon="format-list-bulleted" label="Shared lists" onPress={() => go.to('Lists')} />
          <Chip icon="tray-arrow-down" label="Import a form" onPress={importForm} />
        </ChipRow>
      }
    >
      {forms ? (
        <List
          data={forms}
          keyExtractor={({ id }) => id}
          separator="line"
          renderItem={({ item: form }) => (
            <ListRow
              title={form.name}
              subtitle={summaryOf(form)}
              leading={
                <IconDisc
                  icon={form.design.check ? 'clipboard-check-outline' : 'form-select'}
                  tone={form.published?.retired ? 'neutral' : 'accent'}
                />
              }
              trailing={<Badges form={form} />}
              after={
                <Menu
                  title={form.name}
                  label={`Actions for ${form.name}`}
                  actions={actionsOn(form)}
                />
              }
              onPress={() => go.to('FormBuilder', { formId: form.id })}
            />
          )}
          empty={
            <EmptyState
              icon="form-select"
              title="No forms yet"
              message="Build one, or import one that was exported from Emberseal."
            />
          }
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

function summaryOf({ published, design }: ListedForm): string {
  const standing = published ? `Version ${published.version}` : 'Not published';
  return `${standing} · ${counted(everyFieldOf(design).length, 'field')}`;
}

function Badges({ form: { id, draft, published } }: Readonly<{ form: ListedForm }>) {
  return (
    <>
      {published?.retired && <Badge icon="archive-outline" label="Retired" />}
      {draft && <DraftBadge />}
      <UnsentBadge scope={SHARED} collection="forms" id={id} />
    </>
  );
}
