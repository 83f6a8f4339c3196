import type { FileRef } from '@emberseal/domain/media/model';
import type { Area, TileLayer } from '@emberseal/domain/plans/model';
import { tilesIn } from '@emberseal/domain/plans/tiles';
import { Image } from 'expo-image';
import { memo } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';

import { useFileUri } from '../../application/media/useFileUri';

/** How many pixels make a length look sharp. Past two a point, the eye gains less than memory loses. */
export const sharpPixels = (length: number) => length * Math.min(2, PixelRatio.get());

type Props = Readonly<{ siteId: string; layer: TileLayer; tileSize: number; area: Area }>;

/** The tiles of one layer that touch an area, laid out in a parent that stands for the whole plan. */
export function Tiles({ siteId, layer, tileSize, area }: Props) {
  return tilesIn(layer, tileSize, area).map(({ index, left, top, width, height }) => (
    <Tile
      key={index}
      siteId={siteId}
      file={layer.tiles[index] ?? null}
      left={left / layer.width}
      top={top / layer.height}
      width={width / layer.width}
      height={height / layer.height}
    />
  ));
}

type TileProps = Area & Readonly<{ siteId: string; file: FileRef | null }>;

const percent = (fraction: number) => `${fraction * 100}%` as const;

const Tile = memo(function Tile({ siteId, file, left, top, width, height }: TileProps) {
  const { uri } = useFileUri(siteId, file);
  if (!uri) return null;
  return (
    <Image
      accessibilityLabel=""
      source={{ uri }}
      contentFit="fill"
      allowDownscaling={false}
      cachePolicy="memory"
      style={[
        styles.tile,
        { left: percent(left), top: percent(top), width: percent(width), height: percent(height) },
      ]}
    />
  );
});

const styles = StyleSheet.create({ tile: { position: 'absolute' } });
