import { useState } from 'react';

import { SHARED } from '@emberseal/domain/commands/collections';
import { inLibraryOrder } from '@emberseal/domain/issues/defects';
import type { Defect, IssueValues, Severity } from '@emberseal/domain/issues/model';
import { dueDateFor } from '@emberseal/domain/issues/suggested';
import { defectText } from '@emberseal/domain/issues/wording';

import { useClock, useCommands } from '../../application/commands';
import { useRaiseIssue, type IssueOrigin } from '../../application/issues/raising';
import { useRows } from '../../application/rows';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Choice } from '../../components/Choice';
import { notify } from '../../components/notices';
import { PlanExtract } from '../../components/plans/PlanExtract';
import { Screen } from '../../components/Screen';
import { useGuardedExit } from '../../components/useGuardedExit';
import type { Keeping } from '../../components/useKeptForm';
import { IssueFields } from './IssueFields';
import { useIssueForm } from './useIssueForm';

const EXTRACT_HEIGHT = 120;

type Props = Readonly<{
  origin: IssueOrigin;
  subtitle: string;
  start: IssueValues;
  keeping: Keeping;
}>;

export function NewIssueForm({ origin, subtitle, start, keeping }: Props) {
  const { siteId, pin } = origin;
  const today = useClock().today();
  const raise = useRaiseIssue(origin);
  const defects = inLibraryOrder(useRows(SHARED, 'defects') ?? []);
  const [defect, setDefect] = useState<Defect>();
  const [saved, setSaved] = useState(false);
  const [issueId] = useState(useCommands().newId);
  const form = useIssueForm(keeping, start, issueId, async (values, id) => {
    await raise(values, id);
    notify(pin ? 'Defect pinned' : 'Issue raised');
    setSaved(true);
  });
  useGuardedExit({ dirty: form.dirty, saved, onDiscard: form.end });

  // The library fills in only what the user has not made their own.
  function chooseSeverity(severity: Severity, from = defect) {
    form.field('severity').onChange(severity);
    if (form.values.dueDate === dueDateFor(form.values.severity, defect, today)) {
      form.field('dueDate').onChange(dueDateFor(severity, from, today));
    }
  }

  function chooseDefect(defectId: string) {
    const chosen = defects.find(({ id }) => id === defectId);
    if (!chosen) return;
    const { title, remedy } = form.values;
    chooseSeverity(chosen.severity, chosen);
    if (['', defect?.remedy].includes(remedy)) form.field('remedy').onChange(chosen.remedy);
    if (['', start.title, defect?.name].includes(title)) form.field('title').onChange(chosen.name);
    setDefect(chosen);
  }

  return (
    <Screen
      title={pin ? 'Pin a defect' : 'New issue'}
      subtitle={subtitle}
      footer={!saved && <Button label="Save issue" {...form.submit} />}
    >
      {pin && <PlanExtract siteId={siteId} pin={pin} height={EXTRACT_HEIGHT} />}
      {defects.length > 0 && (
        <Choice
          label="Defect"
          placeholder="Choose from the library"
          options={defects.map((each) => ({
            value: each.id,
            label: each.name,
            description: defectText(each),
          }))}
          value={defect?.id}
          onChange={chooseDefect}
        />
      )}
      <IssueFields
        siteId={siteId}
        form={form}
        onSeverity={chooseSeverity}
        belowSeverity={
          form.values.severity === 'critical' && (
            <Banner
              tone="waiting"
              message="Report a critical defect to the site straight away. Nobody else sees it here until you sync."
            />
          )
        }
      />
    </Screen>
  );
}
