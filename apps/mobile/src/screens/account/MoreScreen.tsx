import { ROLE_NAMES } from '@emberseal/domain/access/model';
import { figure } from '@emberseal/domain/text/counting';
import { Fragment } from 'react';

import { useOrganisation } from '../../application/rows';
import { useMe } from '../../application/session';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { destinationGroups, DESTINATIONS } from '../../navigation/destinations';
import { isTab } from '../../navigation/tabs';
import { useDestinationCounts } from '../../navigation/useDestinationCounts';
import { useGo } from '../../navigation/useGo';
import { SignOutButton } from './SignOutButton';

const OWN = { title: 'You and this device', names: ['Settings', 'Storage'] } as const;

export function MoreScreen() {
  const go = useGo();
  const me = useMe();
  const organisation = useOrganisation();
  const counts = useDestinationCounts();
  const groups = [...destinationGroups(me.role, (name) => !isTab(name)), OWN];
  return (
    <Screen
      large
      title="More"
      subtitle={[me.name, ROLE_NAMES[me.role], organisation?.name].filter(Boolean).join(' · ')}
    >
      {groups.map(({ title, names }) => (
        <Fragment key={title}>
          <SectionHeading title={title} />
          <Card rows>
            {names.map((name) => (
              <ListRow
                key={name}
                chevron
                icon={DESTINATIONS[name].icon}
                title={DESTINATIONS[name].label}
                trailing={
                  counts[name] ? <Badge tone="accent" label={figure(counts[name])} /> : null
                }
                onPress={() => go.to(name)}
              />
            ))}
          </Card>
        </Fragment>
      ))}
      <SignOutButton />
    </Screen>
  );
}
