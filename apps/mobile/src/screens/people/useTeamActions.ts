import type { Team, User } from '@emberseal/domain/access/model';
import { memberRequests, removalRequests } from '@emberseal/domain/access/teamRequests';
import { SHARED } from '@emberseal/domain/commands/collections';
import { LIMITS } from '@emberseal/domain/limits';
import { inBatches } from '@emberseal/domain/lists/inBatches';
import { fold } from '@emberseal/domain/search/matching';

import { useCommands } from '../../application/commands';
import type { Directory } from '../../application/people/directory';
import { askText, confirm } from '../../components/dialogs';
import { notify } from '../../components/notices';

export function useTeamActions({ teams, people, sites }: Directory) {
  const { run, runAll, newId } = useCommands();

  async function askName(team?: Team, taken?: string): Promise<string | undefined> {
    const name = await askText({
      title: team ? 'Rename team' : 'New team',
      message: taken && `There is already a team called ${taken}. Choose another name.`,
      label: 'Team name',
      initial: taken ?? team?.name,
      maxLength: LIMITS.nameCharacters,
      missing: 'Give the team a name.',
      confirmLabel: team ? 'Save' : 'Create team',
    });
    const namesake = name && teams.find((other) => fold(other.name) === fold(name));
    return namesake && namesake.id !== team?.id ? askName(team, name) : name;
  }

  const setMember = (teamId: string, userId: string, member: boolean) =>
    runAll(memberRequests(teamId, [userId], member));

  return {
    setMember,
    async create(onCreated: (teamId: string) => void) {
      const name = await askName();
      if (!name) return;
      const teamId = newId();
      await run('team.create', SHARED, { teamId, name });
      onCreated(teamId);
    },
    async rename(team: Team) {
      const name = await askName(team);
      if (name) await run('team.rename', SHARED, { teamId: team.id, name });
    },
    async takeOut(team: Team, person: Pick<User, 'id' | 'name'>) {
      await setMember(team.id, person.id, false);
      const undo = () => setMember(team.id, person.id, true);
      notify(`${person.name} removed from ${team.name}`, { undo });
    },
    async remove(team: Team, onRemoved: () => void) {
      const sure = await confirm({
        title: `Remove ${team.name}?`,
        message:
          'Its members keep their logins, but lose the sites that they reach only through this team. Records stay. Its unfinished inspections will need another team.',
        confirmLabel: 'Remove team',
        danger: true,
      });
      if (!sure) return;
      const requests = removalRequests(team, people, sites);
      for (const batch of inBatches(requests, LIMITS.batchCommands)) await runAll(batch);
      notify(`${team.name} removed`);
      onRemoved();
    },
  };
}
