import type { Site } from '../sites/model';
import type { Team, User } from './model';
import { levelOn } from './permissions';

/** The sites that someone reaches, at what level, and through which of their teams. */
export function sitesReached(user: User, teams: readonly Team[], sites: readonly Site[]) {
  const theirs = teams.filter(({ id }) => user.teamIds.includes(id));
  return sites.flatMap((site) => {
    const level = levelOn(site.teams, user);
    return level ? { site, level, through: theirs.filter(({ id }) => site.teams[id]) } : [];
  });
}
