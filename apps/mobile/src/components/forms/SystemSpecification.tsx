import { dateText } from '@emberseal/domain/calendar/dates';
import { SHARED } from '@emberseal/domain/commands/collections';
import { amountText } from '@emberseal/domain/forms/numbers';
import type { TestedSystem } from '@emberseal/domain/systems/model';

import { Field } from '../Field';
import { KeyValues } from '../KeyValue';
import { AttachmentsField } from '../media/AttachmentsField';

export function SystemSpecification({ system }: Readonly<{ system: TestedSystem }>) {
  const { depth, faces, withdrawnOn } = system;
  const details = {
    Maker: system.maker,
    Products: system.products,
    Depth: depth !== undefined && amountText(depth, 'mm'),
    'Faces sealed': faces && (faces === 'one' ? 'One' : 'Both'),
    Spacing: system.spacing,
    Support: system.support,
    'Test standard': system.standard,
    'Withdrawn or expires': withdrawnOn && dateText(withdrawnOn),
  };
  const files = { Drawing: system.drawings, Evidence: system.evidence };
  return (
    <>
      <KeyValues facts={details} />
      {Object.entries(files).map(
        ([label, value]) =>
          value.length > 0 && (
            <Field key={label} label={label}>
              <AttachmentsField scope={SHARED} kind="document" {...{ label, value }} />
            </Field>
          ),
      )}
    </>
  );
}
