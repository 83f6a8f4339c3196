import type { Drawing } from '@emberseal/domain/plans/model';
import { StyleSheet, View } from 'react-native';

import { useFileUri } from '../../application/media/useFileUri';
import { space } from '../../theme/scale';
import { Banner } from '../Banner';

const REASONS: Record<string, string> = {
  notUploaded: 'has not been uploaded yet by the device that added it',
  notDownloaded: 'is not on this device yet, and will download when you have signal',
};

/** Says why a plan is blank or blurred. Tiles travel in order, so the first and last tell. */
export function TilesToCome({ siteId, drawing }: Readonly<{ siteId: string; drawing: Drawing }>) {
  const blank = REASONS[useFileUri(siteId, drawing.layers[0]?.tiles[0]).state];
  const blurred = REASONS[useFileUri(siteId, drawing.layers.at(-1)?.tiles.at(-1)).state];
  if (!blank && !blurred) return null;
  return (
    <View style={styles.notice}>
      <Banner
        tone="neutral"
        icon="cloud-clock-outline"
        message={`${blank ? 'The drawing' : 'The finer detail'} ${blank ?? blurred}.`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    top: space.medium,
    left: space.medium,
    right: space.medium,
    pointerEvents: 'none',
  },
});
