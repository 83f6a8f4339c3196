import { INSPECTION_TYPES, type InspectionType } from '@emberseal/domain/inspections/model';
import { TYPE_NAMES } from '@emberseal/domain/inspections/wording';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Choice } from '../../../components/Choice';
import { DateField } from '../../../components/DateField';
import { labelledOptions, namedOption } from '../../../components/options';
import { Screen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import { ExtentFields } from './ExtentFields';
import { useScheduleForm, type ScheduleStart } from './useScheduleForm';

const TYPE_OPTIONS = labelledOptions(INSPECTION_TYPES, TYPE_NAMES);

const TYPE_HELP: Record<InspectionType, string> = {
  annual_audit: 'Covers every item, and sets the next audit date.',
  periodic: 'A round of chosen items, such as door checks. It can repeat.',
  installation: 'A one-off check of new work, or of a sample of it.',
};

export function ScheduleForm(start: ScheduleStart) {
  const form = useScheduleForm(start);
  const { siteId, type } = form.values;
  const started = typeof start.inspection?.startedAt === 'number';

  function chooseSite(chosen: string) {
    form.field('siteId').onChange(chosen);
    form.field('buildingIds').onChange([]);
    form.field('levels').onChange([]);
  }

  return (
    <Screen
      title={start.inspection ? 'Change inspection' : 'New inspection'}
      subtitle={form.sites.find(({ id }) => id === start.siteId)?.name}
      footer={
        !form.saved && <Button label={start.inspection ? 'Save' : 'Schedule'} {...form.submit} />
      }
    >
      {started ? (
        <Banner message="It has started, so its type and what it covers are fixed." />
      ) : (
        <Card>
          {!start.inspection && (
            <Choice
              required
              label="Site"
              options={form.sites.map(namedOption)}
              {...form.field('siteId')}
              onChange={chooseSite}
            />
          )}
          <Choice
            required
            label="Type"
            options={TYPE_OPTIONS}
            help={TYPE_HELP[type]}
            {...form.field('type')}
          />
        </Card>
      )}
      <Card>
        <DateField required label="Due date" {...form.field('dueDate')} />
        {siteId !== '' && form.teams?.length === 0 && (
          <Banner
            tone="waiting"
            message="No team has write access to this site. An admin can give it in Users & Teams."
          />
        )}
        {form.teams?.length ? (
          <Choice
            required
            label="Team"
            options={form.teams.map(namedOption)}
            {...form.field('teamId')}
            value={form.teamId}
          />
        ) : null}
        {type === 'periodic' && (
          <TextField
            label="Repeat every"
            unit="months"
            inputMode="numeric"
            help="3 for quarterly door checks. Leave empty for a one-off."
            {...form.text('repeat')}
          />
        )}
      </Card>
      {siteId !== '' && !started && type !== 'annual_audit' && <ExtentFields form={form} />}
    </Screen>
  );
}
