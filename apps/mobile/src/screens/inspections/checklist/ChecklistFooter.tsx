import { Button } from '../../../components/Button';
import { FinishButton } from './FinishButton';
import type { PartProps } from './useChecklist';
import { VerdictButtons } from './VerdictButtons';

export function ChecklistFooter({ checklist }: PartProps) {
  const { stop, counts } = checklist;
  return (
    <>
      {stop && <VerdictButtons checklist={checklist} stop={stop} />}
      {!stop && counts.pending > 0 && <Button label="Carry on" onPress={checklist.resume} />}
      {counts.pending === 0 && <FinishButton checklist={checklist} />}
    </>
  );
}
