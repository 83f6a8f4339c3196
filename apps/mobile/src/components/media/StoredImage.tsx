import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { FileRef } from '@emberseal/domain/media/model';

import { useFileUri } from '../../application/media/useFileUri';
import { space } from '../../theme/scale';
import { ground } from '../../theme/sharedStyles';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { ABSENCES } from './absences';

type Props = Readonly<{
  scope: string;
  file: FileRef;
  label: string;
  /** Gives it its size. */
  style?: StyleProp<ViewStyle>;
  fit?: 'cover' | 'contain' | 'fill';
  /** Too small for words: an absent file shows only its glyph. */
  small?: boolean;
}>;

export function StoredImage({ scope, file, label, style, fit = 'cover', small }: Props) {
  const { tints } = useTheme();
  const { state, uri } = useFileUri(scope, file);
  const absence = state === 'ready' || state === 'loading' ? null : ABSENCES[state];
  return (
    <View
      aria-busy={state === 'loading'}
      style={[styles.frame, (!uri || fit === 'cover') && ground(tints.neutral), style]}
    >
      {uri !== null && <Picture {...{ uri, label, fit }} hash={file.hash} />}
      {absence && <Icon name={absence.icon} tone="neutral" label={`${label}: ${absence.title}`} />}
      {absence && !small && (
        <Text aria-hidden variant="small" tone="neutral" align="center" numberOfLines={2}>
          {absence.title}
        </Text>
      )}
    </View>
  );
}

type PictureProps = Pick<Props, 'label' | 'fit'> & Readonly<{ uri: string; hash: string }>;

/** In a browser, expo-image has the whole page laid out each time that it is rendered again. */
const Picture = memo(function Picture({ uri, label, fit, hash }: PictureProps) {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      contentFit={fit}
      cachePolicy="memory"
      recyclingKey={hash}
      style={StyleSheet.absoluteFill}
    />
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center', gap: space.tiny },
});
