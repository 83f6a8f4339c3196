import { useMemo, useState } from 'react';

import { inviteesText, readInvitees } from '@emberseal/domain/access/invitees';
import type { Role } from '@emberseal/domain/access/model';
import { counted } from '@emberseal/domain/text/counting';

import type { InvitationReport } from '../../application/people/inviteAll';
import { useInviting } from '../../application/people/useInviting';
import { notify } from '../../components/notices';
import { useForm } from '../../components/useForm';

function listProblem(list: string) {
  const { invitees, unreadable } = readInvitees(list);
  if (unreadable.length === 0) return invitees.length === 0 && 'Enter an e-mail address.';
  const quoted = unreadable.slice(0, 3).map((entry) => `“${entry.slice(0, 80)}”`);
  return `Not an e-mail address: ${quoted.join(', ')}${unreadable.length > 3 ? ' and others' : ''}.`;
}

export function useInviteForm(onAllSent: () => void) {
  const { invite, progress } = useInviting();
  const [report, setReport] = useState<InvitationReport>();
  const form = useForm<{ list: string; role: Role; teamIds: string[] }>({
    initial: { list: '', role: 'inspector', teamIds: [] },
    problems: ({ list }) => ({ list: listProblem(list) }),
    onSubmit: send,
  });

  async function send({
    list,
    ...given
  }: {
    list: string;
    role: Role;
    teamIds: string[];
  }): Promise<void> {
    const outcome = await invite(readInvitees(list).invitees.map((who) => ({ ...who, ...given })));
    if (outcome.problems.length + outcome.remaining.length === 0) {
      onAllSent();
      return notify(`${counted(outcome.sent, 'invitation')} sent`);
    }
    setReport(outcome);
    form.startAgain({ ...given, list: inviteesText(outcome.remaining) });
  }

  const { list } = form.values;
  const count = useMemo(() => readInvitees(list).invitees.length, [list]);
  return { form, count, progress, report };
}
