import { LIMITS } from '@emberseal/domain/limits';
import { sizeText } from '@emberseal/domain/media/wording';
import { figure } from '@emberseal/domain/text/counting';

import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';

type Props = Readonly<{ refusal?: { fileName: string; reason: string }; onPick: () => unknown }>;

export function ChooseRegister({ refusal, onPick }: Props) {
  return (
    <>
      {refusal && <Banner tone="bad" title={refusal.fileName} message={refusal.reason} />}
      <EmptyState
        icon="table-arrow-left"
        title="Bring in an existing register"
        message={`Use a CSV or .xlsx file with a row for each seal, door or damper: up to ${figure(LIMITS.importRows)} rows and ${sizeText(LIMITS.importBytes)}. You see a preview first, and can undo it afterwards. No signal is needed.`}
        action={{ label: 'Choose file', icon: 'folder-open-outline', onPress: onPick }}
      />
    </>
  );
}
