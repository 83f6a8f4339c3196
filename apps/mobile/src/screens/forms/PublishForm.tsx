import { designChanges } from '@emberseal/domain/forms/design/changes';
import { everyFieldOf } from '@emberseal/domain/forms/fields';
import { counted } from '@emberseal/domain/text/counting';

import { useVersion } from '../../application/builder/forms';
import type { Drafting } from '../../application/builder/useDrafting';
import { PublishSheet } from '../../components/builder/PublishSheet';

type Props = Readonly<{ drafting: Drafting<'form'>; onClose: () => void }>;

export function PublishForm({ drafting, onClose }: Props) {
  const { id: formId, design, published } = drafting;
  const newest = published?.basedOn ?? 0;
  // A draft may have begun from a version of the user's own that the server then refused.
  const basedOn = Math.min(drafting.basedOn, newest);
  const base = useVersion(formId, basedOn || newest);
  const size = `${counted(everyFieldOf(design).length, 'field')} in ${counted(design.sections.length, 'section')}`;
  return (
    <PublishSheet
      name={design.name.trim()}
      version={newest + 1}
      changes={base ? designChanges(base, design) : [`A new form, with ${size}`]}
      effect="New records will use this version. Existing records keep the version that they were made on."
      warning={
        basedOn < newest &&
        `Version ${newest} was published after you began. Your changes are combined with it where they fit, and it stays under Versions.`
      }
      onPublish={() => drafting.publish({ formId, basedOn, design })}
      onClose={onClose}
    />
  );
}
