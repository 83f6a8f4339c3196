import { SHARED } from '@emberseal/domain/commands/collections';
import type { Attachment } from '@emberseal/domain/media/model';
import { StyleSheet, View } from 'react-native';

import { useAttaching } from '../../application/media/useAttaching';
import { Button } from '../../components/Button';
import { confirmRemoval } from '../../components/dialogs';
import { Field } from '../../components/Field';
import { StoredImage } from '../../components/media/StoredImage';
import { notifyError } from '../../components/notices';
import { Row } from '../../components/Row';
import { lightTheme } from '../../theme/palette';
import { radius, space, touchTarget } from '../../theme/scale';

type Props = Readonly<{
  logo: Attachment | null;
  onChange: (logo: Attachment | null) => Promise<unknown>;
}>;

export function LogoField({ logo, onChange }: Props) {
  const { choose } = useAttaching({
    scope: SHARED,
    kind: 'photo',
    label: 'Logo',
    room: 1,
    onAdded: ([picked = null]) => onChange(picked),
    onRefused: ([problem]) => notifyError(problem),
  });

  async function remove() {
    if (await confirmRemoval('the logo')) await onChange(null);
  }

  return (
    <Field label="Logo" help="Printed on every report.">
      <Row wrap gap="medium">
        {logo && (
          <View style={styles.paper}>
            <StoredImage
              small
              scope={SHARED}
              file={logo.view ?? logo.original}
              label="Logo"
              fit="contain"
              style={styles.logo}
            />
          </View>
        )}
        <Button
          variant="outlined"
          icon="image-outline"
          label={logo ? 'Replace logo' : 'Choose logo'}
          onPress={choose}
        />
        {logo && <Button variant="text" label="Remove logo" onPress={remove} />}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  paper: {
    padding: space.small,
    borderRadius: radius.field,
    backgroundColor: lightTheme.colours.field,
  },
  logo: { width: 112, height: touchTarget },
});
