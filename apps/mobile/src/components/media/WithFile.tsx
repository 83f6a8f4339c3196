import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FileRef } from '@emberseal/domain/media/model';
import type { Size } from '@emberseal/domain/plans/model';

import { useFileUri } from '../../application/media/useFileUri';
import { EmptyState } from '../EmptyState';
import { Loading } from '../Loading';
import { useFrame } from '../plans/useFrame';
import { ABSENCES } from './absences';

type Props = Readonly<{
  scope: string;
  file: FileRef;
  children: (uri: string, frame: Size) => ReactNode;
}>;

/** Fills its parent with a view of a file once that is on the device, or says why it is not. */
export function WithFile({ scope, file, children }: Props) {
  const { state, uri } = useFileUri(scope, file);
  const { frame, onLayout } = useFrame();
  return (
    <View onLayout={onLayout} style={styles.fill}>
      {state === 'ready' && frame && children(uri, frame)}
      {state === 'loading' && <Loading />}
      {state !== 'ready' && state !== 'loading' && (
        <EmptyState tone="neutral" {...ABSENCES[state]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
