import type { Site } from '@emberseal/domain/sites/model';
import { useState } from 'react';

import { useCommands } from '../../application/commands';
import { Button } from '../../components/Button';
import { DateField } from '../../components/DateField';
import { Sheet } from '../../components/Sheet';

type Props = Readonly<{ site: Site; onClose: () => void }>;

export function AuditDateSheet({ site, onClose }: Props) {
  const { run } = useCommands();
  const [date, setDate] = useState(site.nextAuditDate);

  async function save() {
    if (date !== site.nextAuditDate) await run('site.setAuditDate', site.id, { date });
    onClose();
  }

  return (
    <Sheet
      title="Next audit"
      subtitle={site.name}
      onClose={onClose}
      footer={
        <Button label={site.nextAuditDate && !date ? 'Clear the date' : 'Save'} onPress={save} />
      }
    >
      <DateField
        label="Next audit date"
        help="The change is logged. Finishing an annual audit sets this to 12 months later."
        value={date ?? undefined}
        onChange={(day) => setDate(day ?? null)}
      />
    </Sheet>
  );
}
