import { memo, useState } from 'react';

import { usePlaceText } from '../../application/items/places';
import type { Editing } from '../../application/record/Editing';
import { useWatched } from '../../application/watching';
import { Field } from '../../components/Field';
import { FieldButton } from '../../components/FieldButton';
import { WhereaboutsSheet } from '../../components/items/WhereaboutsSheet';

const LABEL = 'Building and level';

/** Shows only on a new record that is made with no plan. */
export const WhereaboutsField = memo(function WhereaboutsField({
  editing,
}: Readonly<{ editing: Editing }>) {
  const { siteId, kind } = editing.began;
  const { place } = useWatched(editing.look);
  const text = usePlaceText(siteId, place);
  const [choosing, setChoosing] = useState(false);
  if (kind !== 'new' || !place || place.pin) return null;
  return (
    <Field label={LABEL}>
      <FieldButton label={LABEL} text={text} onPress={() => setChoosing(true)} />
      {choosing && (
        <WhereaboutsSheet
          siteId={siteId}
          start={place}
          onSave={(whereabouts) => editing.locate(whereabouts)}
          onClose={() => setChoosing(false)}
        />
      )}
    </Field>
  );
});
