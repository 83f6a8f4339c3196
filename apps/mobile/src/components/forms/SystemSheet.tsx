import { systemName, type TestedSystem } from '@emberseal/domain/systems/model';

import { Card } from '../Card';
import { Sheet } from '../Sheet';
import { SystemSpecification } from './SystemSpecification';

type Props = Readonly<{ system: TestedSystem; onClose: () => void }>;

/** How to build a tested system, for the installer standing at the opening. */
export function SystemSheet({ system, onClose }: Props) {
  return (
    <Sheet title={systemName(system)} subtitle={system.description} onClose={onClose}>
      <Card gap="small">
        <SystemSpecification system={system} />
      </Card>
    </Sheet>
  );
}
