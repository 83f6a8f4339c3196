import { useMemo } from 'react';

import type { User } from '@emberseal/domain/access/model';
import { sitesReached } from '@emberseal/domain/access/reach';

import type { Directory } from '../../application/people/directory';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SomeOf } from '../../components/SomeOf';
import { LEVEL_LOOKS } from './looks';
import { NoRows } from './NoRows';

type Props = Readonly<{ directory: Directory; person: User }>;

export function PersonSites({ directory: { teams, sites }, person }: Props) {
  const reached = useMemo(() => sitesReached(person, teams, sites), [person, teams, sites]);
  const remark =
    (!person.active && 'None while deactivated.') ||
    (person.role === 'admin' && 'Admins reach every site, whatever their teams.') ||
    (reached.length === 0 && 'None yet. Add them to a team that has access to a site.');
  return (
    <Card rows title="Sites">
      {remark ? (
        <NoRows>{remark}</NoRows>
      ) : (
        <SomeOf list={reached}>
          {({ site, level, through }) => (
            <ListRow
              key={site.id}
              icon="domain"
              title={site.name}
              subtitle={`Through ${through.map(({ id, name }) => (site.teams[id] === level ? name : `${name} (${site.teams[id]})`)).join(', ')}`}
              trailing={<Badge {...LEVEL_LOOKS[level]} />}
            />
          )}
        </SomeOf>
      )}
    </Card>
  );
}
