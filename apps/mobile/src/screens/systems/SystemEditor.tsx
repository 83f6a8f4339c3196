import { SHARED } from '@emberseal/domain/commands/collections';
import { LIMITS } from '@emberseal/domain/limits';

import { AmountField } from '../../components/TypedField';
import { Choice } from '../../components/Choice';
import { DateField } from '../../components/DateField';
import { Field } from '../../components/Field';
import { FormSheet } from '../../components/FormSheet';
import { AttachmentsField } from '../../components/media/AttachmentsField';
import { Row } from '../../components/Row';
import { SectionHeading } from '../../components/SectionHeading';
import { TextField } from '../../components/TextField';
import { ScopeRows } from './ScopeRows';
import { useSystemForm, type EditorProps } from './useSystemForm';

const FACES = [
  { value: 'one', label: 'One' },
  { value: 'both', label: 'Both' },
] as const;

const FILES = [
  { name: 'evidence', label: 'Evidence', help: 'The test report, classification or assessment.' },
  { name: 'drawings', label: 'Drawing', help: 'Installers open it from the form.' },
] as const;

type TextName =
  | 'maker'
  | 'reference'
  | 'revision'
  | 'description'
  | 'standard'
  | 'products'
  | 'spacing'
  | 'support';

function headingOf({ system, revising }: EditorProps) {
  if (!system) return { title: 'New tested system' };
  return revising
    ? {
        title: `New revision of ${system.reference}`,
        subtitle: 'Existing records stay checked against the revision that they were built to.',
      }
    : {
        title: `Edit ${system.reference}`,
        subtitle: 'This corrects the present revision, for the records that use it too.',
      };
}

export function SystemEditor(props: EditorProps) {
  const form = useSystemForm(props);
  const faces = form.field('faces');
  const text = (name: TextName) => {
    const { value = '', error, onChange } = form.field(name);
    return { value, error, onChangeText: onChange, maxLength: LIMITS.nameCharacters };
  };
  return (
    <FormSheet
      {...headingOf(props)}
      width="readable"
      gap="medium"
      form={form}
      onClose={props.onClose}
      submitLabel="Save system"
    >
      <Row wrap gap="medium" align="flex-start">
        <TextField grow required label="Maker" {...text('maker')} />
        <TextField grow required label="Reference" {...text('reference')} />
        <TextField
          grow
          required={props.revising}
          autoFocus={props.revising}
          label="Revision"
          {...text('revision')}
        />
      </Row>
      <TextField
        label="Description"
        placeholder="Such as double batt, rigid wall"
        {...text('description')}
      />
      {FILES.map(({ name, label, help }) => (
        <Field key={name} {...{ label, help }}>
          <AttachmentsField
            scope={SHARED}
            kind="document"
            label={label}
            max={20}
            value={form.values[name]}
            onChange={form.field(name).onChange}
          />
        </Field>
      ))}
      <ScopeRows {...form.field('rows')} />
      <SectionHeading title="How it is built" />
      <TextField
        multiline
        label="Products"
        {...text('products')}
        maxLength={LIMITS.textCharacters}
      />
      <AmountField label="Depth" unit="mm" {...form.field('depth')} />
      <Choice
        label="Faces sealed"
        options={FACES}
        {...faces}
        onClear={() => faces.onChange(undefined)}
      />
      <TextField
        label="Spacing"
        placeholder="Between services, and to the edge"
        {...text('spacing')}
      />
      <TextField label="Support" placeholder="Distance to the first support" {...text('support')} />
      <TextField label="Test standard" placeholder="Such as BS EN 1366-3" {...text('standard')} />
      <DateField
        label="Withdrawn or expires"
        help="Work done after this day gets a warning."
        {...form.field('withdrawnOn')}
      />
    </FormSheet>
  );
}
