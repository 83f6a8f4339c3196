import { Library } from '../../components/builder/Library';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { useGo } from '../../navigation/useGo';
import { FormCard } from './FormCard';
import { useForms } from './useForms';

export function FormsScreen() {
  const go = useGo();
  const { forms, create, importForm, actionsOn } = useForms();
  return (
    <Library
      large
      title="Forms"
      subtitle="What is asked about each seal, door and damper"
      mainAction={{ label: 'New form', icon: 'plus', onPress: create }}
      toolbar={
        <ChipRow>
          <Chip icon="format-list-bulleted" label="Shared lists" onPress={() => go.to('Lists')} />
          <Chip icon="tray-arrow-down" label="Import a form" onPress={importForm} />
        </ChipRow>
      }
      entries={forms}
      card={(form) => <FormCard form={form} actions={actionsOn(form)} />}
      empty={
        <EmptyState
          icon="form-select"
          title="No forms yet"
          message="Build one, or import one that was exported from Emberseal."
        />
      }
    />
  );
}
