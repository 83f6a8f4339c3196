import { useState } from 'react';

import { SHARED } from '@emberseal/domain/commands/collections';
import {
  WHOLE_SITE,
  type Inspection,
  type InspectionType,
} from '@emberseal/domain/inspections/model';
import { MOST_REPEAT_MONTHS, type Schedule } from '@emberseal/domain/inspections/scheduling';
import { wholeNumber, wholeNumberProblem } from '@emberseal/domain/text/wholeNumber';

import { useManagedSites } from '../../../application/inspections/agenda';
import { useSaveSchedule } from '../../../application/inspections/useSaveSchedule';
import { useRows } from '../../../application/rows';
import { useGuardedExit } from '../../../components/useGuardedExit';
import { notify } from '../../../components/notices';
import { useForm } from '../../../components/useForm';

export type ScheduleStart = Readonly<{
  siteId: string;
  type?: InspectionType;
  inspection?: Inspection;
}>;

export function useScheduleForm(start: ScheduleStart) {
  const sites = useManagedSites();
  const allTeams = useRows(SHARED, 'teams');
  const [inspection] = useState(start.inspection);
  const save = useSaveSchedule(inspection);
  const [saved, setSaved] = useState(false);

  const siteOf = (siteId: string) => sites.find(({ id }) => id === siteId);
  const teamsOn = (siteId: string) =>
    allTeams?.filter(({ id }) => siteOf(siteId)?.teams[id] === 'write');
  const teamIdOf = (typed: { siteId: string; teamId: string }) => {
    const teams = teamsOn(typed.siteId) ?? [];
    return teams.find(({ id }) => teams.length === 1 || id === typed.teamId)?.id ?? '';
  };

  const firstSite = siteOf(start.siteId) ?? (sites.length === 1 ? sites[0] : undefined);
  const { samplePercent, ...narrowing } = inspection?.extent ?? WHOLE_SITE;
  const form = useForm({
    initial: {
      ...narrowing,
      siteId: firstSite?.id ?? '',
      type: inspection?.type ?? start.type ?? 'annual_audit',
      teamId: inspection?.teamId ?? '',
      dueDate: inspection?.dueDate ?? (start.type && firstSite?.nextAuditDate) ?? undefined,
      sample: String(samplePercent),
      repeat: String(inspection?.repeatMonths ?? ''),
    },
    problems: (typed) => ({
      siteId: !typed.siteId && 'Choose a site.',
      teamId: !teamIdOf(typed) && 'Choose the team that will do it.',
      dueDate: !typed.dueDate && 'Give a due date.',
      sample: typed.type !== 'annual_audit' && wholeNumberProblem(typed.sample, 1, 100),
      repeat:
        typed.type === 'periodic' &&
        typed.repeat.trim() &&
        wholeNumberProblem(typed.repeat, 1, MOST_REPEAT_MONTHS),
    }),
    async onSubmit(typed) {
      const { siteId, type, dueDate = '', buildingIds, levels, formIds } = typed;
      const extent = { buildingIds, levels, formIds, samplePercent: wholeNumber(typed.sample) };
      const schedule: Schedule = {
        type,
        dueDate,
        teamId: teamIdOf(typed),
        extent: type === 'annual_audit' ? WHOLE_SITE : extent,
        repeatMonths: (type === 'periodic' && wholeNumber(typed.repeat)) || null,
      };
      await save(siteId, schedule);
      notify(inspection ? 'Inspection changed' : 'Inspection scheduled');
      setSaved(true);
    },
  });
  useGuardedExit({ dirty: form.dirty, saved });

  return {
    ...form,
    saved,
    sites,
    teams: teamsOn(form.values.siteId),
    teamId: teamIdOf(form.values),
  };
}

export type ScheduleFormState = ReturnType<typeof useScheduleForm>;
