import { useCommands } from '../../application/commands';
import { useMe } from '../../application/session';
import { useTeamsForNewSite } from '../../application/sites/siteLists';
import { Banner } from '../../components/Banner';
import { Choice } from '../../components/Choice';
import { FormSheet } from '../../components/FormSheet';
import { namedOption } from '../../components/options';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useForm } from '../../components/useForm';
import { useGo } from '../../navigation/useGo';
import { siteProblems } from '../../application/sites/siteProblems';

export function NewSiteSheet({ onClose }: Readonly<{ onClose: () => void }>) {
  const go = useGo();
  const { run, newId } = useCommands();
  const needsTeam = useMe().role !== 'admin';
  const teams = useTeamsForNewSite();
  const onlyTeam = needsTeam && teams?.length === 1 ? teams[0]?.id : undefined;
  const form = useForm({
    initial: { name: '', reference: '', teamId: '' },
    problems: (values) => ({
      ...siteProblems(values),
      teamId: needsTeam && !onlyTeam && !values.teamId && 'Choose the team that works here.',
    }),
    async onSubmit({ teamId, ...details }) {
      const siteId = newId();
      await run('site.create', siteId, { ...details, teamId: onlyTeam ?? (teamId || null) });
      onClose();
      go.to('Site', { siteId });
    },
  });
  const team = form.field('teamId');

  if (needsTeam && teams?.length === 0) {
    return (
      <Sheet title="New site" onClose={onClose}>
        <Banner
          tone="waiting"
          message="A new site goes to one of your teams, and you are not in one yet. Ask your administrator to add you."
        />
      </Sheet>
    );
  }
  return (
    <FormSheet title="New site" form={form} onClose={onClose} submitLabel="Create site">
      <TextField
        autoFocus
        required
        label="Site name"
        autoCapitalize="words"
        {...form.text('name')}
      />
      <TextField
        label="Reference"
        help="Your own job or contract number."
        autoCapitalize="characters"
        {...form.text('reference')}
      />
      {teams && teams.length > 0 && (
        <Choice
          label="Team"
          required={needsTeam}
          help="This team can work on the site. Admins can add others later."
          options={teams.map(namedOption)}
          {...team}
          value={onlyTeam ?? (team.value || undefined)}
          onClear={needsTeam ? undefined : () => team.onChange('')}
        />
      )}
    </FormSheet>
  );
}
