import { dateText } from '@emberseal/domain/calendar/dates';
import { SHARED } from '@emberseal/domain/commands/collections';
import { amountText } from '@emberseal/domain/forms/numbers';
import { systemName, type TestedSystem } from '@emberseal/domain/systems/model';

import { Field } from '../Field';
import { KeyValues } from '../KeyValue';
import { AttachmentsField } from '../media/AttachmentsField';
import { Sheet } from '../Sheet';

type Props = Readonly<{ system: TestedSystem; onClose: () => void }>;

/** How to build a tested system, for the installer standing at the opening. */
export function SystemSheet({ system, onClose }: Props) {
  return (
    <Sheet title={systemName(system)} subtitle={system.description} gap="small" onClose={onClose}>
      <SystemSpecification system={system} />
    </Sheet>
  );
}

export function SystemSpecification({ system }: Pick<Props, 'system'>) {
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
