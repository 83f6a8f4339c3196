import { ROLE_NAMES, type User } from '@emberseal/domain/access/model';
import { levelOn } from '@emberseal/domain/access/permissions';
import type { Site } from '@emberseal/domain/sites/model';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SomeOf } from '../../components/SomeOf';
import { useGo } from '../../navigation/useGo';
import { LEVEL_LOOKS } from './looks';

export function SitePeople({ site, people }: Readonly<{ site: Site; people: readonly User[] }>) {
  const go = useGo();
  const reaching = people.flatMap((person) => {
    const level = person.active && levelOn(site.teams, person);
    return level ? { ...person, level } : [];
  });
  return (
    <Card rows title="Who sees this site">
      <SomeOf list={reaching}>
        {({ id, name, role, level }) => (
          <ListRow
            key={id}
            icon="account-outline"
            title={name}
            subtitle={ROLE_NAMES[role]}
            trailing={<Badge {...LEVEL_LOOKS[level]} />}
            onPress={() => go.to('Person', { userId: id })}
          />
        )}
      </SomeOf>
    </Card>
  );
}
