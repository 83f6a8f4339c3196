import { SHARED } from '@emberseal/domain/commands/collections';
import type { Payload } from '@emberseal/domain/commands/registry';
import { LIMITS } from '@emberseal/domain/limits';
import { COMMON_TIME_ZONES } from '@emberseal/domain/organisation/timeZones';

import { useCommands } from '../../application/commands';
import { useOrganisation } from '../../application/rows';
import { Card } from '../../components/Card';
import { Choice } from '../../components/Choice';
import { askText } from '../../components/dialogs';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { LogoField } from './LogoField';

const ZONES = COMMON_TIME_ZONES.map((value) => ({ value, label: value.replace('_', ' ') }));

export function OrganisationSettings() {
  const organisation = useOrganisation();
  const { run } = useCommands();
  if (!organisation) return null;

  const edit = (details: Payload<'organisation.edit'>) => run('organisation.edit', SHARED, details);

  async function rename(initial: string) {
    const name = await askText({
      title: 'Organisation name',
      label: 'Name',
      initial,
      maxLength: LIMITS.nameCharacters,
      confirmLabel: 'Save',
    });
    if (name) await edit({ name });
  }

  return (
    <>
      <SectionHeading title="Organisation" />
      <Card gap="large">
        <ListRow
          icon="domain"
          title="Organisation name"
          subtitle={organisation.name}
          onPress={() => rename(organisation.name)}
        />
        <Choice
          label="Time zone"
          help="Decides which day an audit was finished on."
          options={ZONES}
          value={organisation.timeZone}
          onChange={(timeZone) => edit({ timeZone })}
          onOther={(typed) => edit({ timeZone: typed.replaceAll(' ', '_') })}
        />
        <LogoField logo={organisation.logo} onChange={(logo) => edit({ logo })} />
      </Card>
    </>
  );
}
