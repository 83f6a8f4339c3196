import { StyleSheet } from 'react-native';

import { space } from '../../theme/scale';
import { useGutter } from '../../theme/useIsWide';
import { Banner } from '../Banner';
import { Stack } from '../Stack';

type Props = Readonly<{ fault?: Error; refusal?: string; saveAgain: () => void }>;

export function DraftBanners({ fault, refusal, saveAgain }: Props) {
  const gutter = useGutter();
  if (!fault && !refusal) return null;
  return (
    <Stack gap="small" style={[styles.banners, { paddingHorizontal: gutter }]}>
      {fault && (
        <Banner
          tone="bad"
          title="Your last change is not saved"
          message={fault.message}
          action={{ label: 'Try again', onPress: saveAgain }}
        />
      )}
      {refusal ? (
        <Banner tone="bad" title="Not published. Your draft is safe" message={refusal} />
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ banners: { paddingVertical: space.small } });
