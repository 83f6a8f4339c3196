import { countCopied } from '@emberseal/domain/forms/filling/copying';
import type { Values } from '@emberseal/domain/forms/model';
import { counted } from '@emberseal/domain/text/counting';

import type { Editing } from '../../application/record/Editing';
import { useWatched } from '../../application/watching';
import { Banner } from '../../components/Banner';

export function CopyBanner({ editing, values }: Readonly<{ editing: Editing; values: Values }>) {
  const { copied, offer } = useWatched(editing.look);
  if (copied) {
    return (
      <Banner
        icon="content-copy"
        message={`${counted(countCopied(values, copied.values), 'answer')} copied from ${copied.from}`}
        action={{ label: 'Clear', onPress: () => editing.clearCopy() }}
      />
    );
  }
  return (
    offer && (
      <Banner
        icon="content-copy"
        message={`Start from ${offer.from}`}
        action={{ label: 'Same as last', onPress: () => editing.copy() }}
      />
    )
  );
}
