import { UNASSIGNED } from '@emberseal/domain/issues/log';
import { counted } from '@emberseal/domain/text/counting';

import { useAssigning, type IssuePlace } from '../../application/issues/assigning';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { notify } from '../../components/notices';
import { personOption } from '../../components/options';

type Props = Readonly<{
  issues: readonly IssuePlace[];
  assigneeId?: string;
  onAssigned?: () => void;
  onClose: () => void;
}>;

export function AssignSheet({ issues, assigneeId, onAssigned, onClose }: Props) {
  const { people, assign } = useAssigning(issues);

  async function pick(userId: string) {
    const person = people.find(({ id }) => id === userId);
    await assign(person);
    const outcome = person ? `assigned to ${person.name}` : 'unassigned';
    notify(`${counted(issues.length, 'issue')} ${outcome}`);
    onAssigned?.();
  }

  return (
    <ChoiceSheet
      title="Assign to"
      options={[...people.map(personOption), { value: UNASSIGNED, label: 'Nobody' }]}
      selected={assigneeId ? [assigneeId] : []}
      onPick={pick}
      onClose={onClose}
    />
  );
}
