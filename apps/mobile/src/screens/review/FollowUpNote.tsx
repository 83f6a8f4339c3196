import { dateText } from '@emberseal/domain/calendar/dates';
import type { Template } from '@emberseal/domain/forms/model';
import { changesFrom } from '@emberseal/domain/records/answering';
import { cellLabel } from '@emberseal/domain/records/cellText';
import type { ItemRecord } from '@emberseal/domain/records/model';

import { useRow } from '../../application/rows';
import { Banner } from '../../components/Banner';

type Props = Readonly<{ siteId: string; record: ItemRecord; template: Template }>;

/** A correction looks just like the record that it copies, so its reviewer is told what differs. */
export function FollowUpNote({ siteId, record: { follows, values }, template }: Props) {
  const earlier = useRow(siteId, 'records', follows?.recordId);
  if (!earlier) return null;
  const it = `the record of ${dateText(earlier.createdAt)}`;
  if (follows?.kind === 'work')
    return <Banner icon="wrench-outline" message={`New work, after ${it}.`} />;
  const changed = new Set(
    changesFrom(earlier.values, values).map((cell) => cellLabel(template, cell)),
  );
  return (
    <Banner
      icon="pencil-outline"
      title={`Corrects ${it}`}
      message={changed.size ? `Changed: ${[...changed].join(', ')}.` : 'No answer has changed.'}
    />
  );
}
