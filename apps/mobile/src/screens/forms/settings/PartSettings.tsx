import { withDuplicate, withoutPart, withSection } from '@emberseal/domain/forms/design/editing';
import { outlineOf, withPartNudged } from '@emberseal/domain/forms/design/outline';

import { NameField } from '../../../components/builder/NameField';
import { OwnProblems } from '../../../components/builder/OwnProblems';
import { SettingsPanel } from '../../../components/builder/SettingsPanel';
import { IconButton } from '../../../components/IconButton';
import { notify } from '../../../components/notices';
import { partName } from '../outline/lineWords';
import type { FormBuilder } from '../useFormBuilder';
import { FieldSettings } from './FieldSettings';

/** The selected field or section, with the buttons that move, duplicate and remove it. */
export function PartSettings({ builder }: Readonly<{ builder: FormBuilder }>) {
  const { design, edit, library, problems, selected, select } = builder;
  const line = outlineOf(design).find(({ key }) => key === selected);
  if (!line) return null;
  const { key, field, group, section } = line;
  const part = field ?? section;
  const siblings: readonly object[] = (field && (group ?? section).fields) ?? design.sections;

  function duplicate() {
    edit((form) => withDuplicate(form, key, library.newId));
    notify(`A copy now follows ${partName(part)}`);
  }

  function remove() {
    edit((form) => withoutPart(form, key));
    select(undefined);
    notify(`${partName(part)} removed. Undo brings it back`);
  }

  return (
    <SettingsPanel
      key={key}
      title={`${field ? 'Field' : 'Section'} ${siblings.indexOf(part) + 1} of ${siblings.length}${field ? ` in ${partName(group ?? section)}` : ''}`}
      onClose={() => select(undefined)}
      onMove={(by) => edit((form) => withPartNudged(form, key, by))}
      tools={
        <>
          <IconButton icon="content-copy" label="Duplicate" onPress={duplicate} />
          <IconButton icon="delete-outline" label="Remove" tone="bad" onPress={remove} />
        </>
      }
    >
      {field ? (
        <FieldSettings {...{ builder, field }} parentKey={line.parentKey} />
      ) : (
        <>
          <NameField
            label="Section title"
            value={section.title}
            onChangeText={(title) => edit((form) => withSection(form, { ...section, title }), key)}
          />
          {section.title !== '' && <OwnProblems problems={problems} of={key} />}
        </>
      )}
    </SettingsPanel>
  );
}
