import { LIMITS } from '@emberseal/domain/limits';
import { sizeText } from '@emberseal/domain/media/wording';
import { counted } from '@emberseal/domain/text/counting';

import type { PlanFiles } from '../../../application/plans/usePlanFiles';
import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { Loading } from '../../../components/Loading';

type Props = Readonly<{ picked: PlanFiles; title: string; message: string; label: string }>;

export function ChooseFiles({ picked, title, message, label }: Props) {
  if (picked.files.length > 0) return null;
  if (picked.unopened > 0) return <Loading label={`Opening ${counted(picked.unopened, 'file')}`} />;
  return (
    <EmptyState
      icon="floor-plan"
      title={title}
      message={`${message} Use a PDF, PNG or JPEG of up to ${sizeText(LIMITS.fileBytes)}. No signal is needed.`}
      action={{ label, icon: 'folder-open-outline', onPress: picked.pick }}
    />
  );
}

export function Refusals({ picked }: Pick<Props, 'picked'>) {
  return picked.refusals.map((message) => <Banner key={message} tone="bad" message={message} />);
}
