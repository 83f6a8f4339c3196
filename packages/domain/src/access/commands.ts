import { setAccess } from './siteAccess';
import { createTeam, removeTeam, renameTeam, setMembers } from './teams';

export const accessCommands = {
  'team.create': createTeam,
  'team.rename': renameTeam,
  'team.members': setMembers,
  'team.remove': removeTeam,
  'access.set': setAccess,
};
