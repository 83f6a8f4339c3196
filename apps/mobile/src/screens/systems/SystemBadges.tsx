import { dateText } from '@emberseal/domain/calendar/dates';
import { SHARED } from '@emberseal/domain/commands/collections';
import { isWithdrawn, type TestedSystem } from '@emberseal/domain/systems/model';

import { useClock } from '../../application/commands';
import { Badge } from '../../components/Badge';
import { UnsentBadge } from '../../components/SyncBadge';

export function SystemBadges({ system }: Readonly<{ system: TestedSystem }>) {
  const { id, withdrawnOn } = system;
  const { today } = useClock();
  return (
    <>
      {withdrawnOn !== undefined &&
        (isWithdrawn(system, today()) ? (
          <Badge tone="bad" icon="cancel" label="Withdrawn" />
        ) : (
          <Badge icon="calendar-outline" label={`Until ${dateText(withdrawnOn)}`} />
        ))}
      <UnsentBadge scope={SHARED} collection="systems" id={id} />
    </>
  );
}
