import type { FileRef } from '@emberseal/domain/media/model';
import type { Size } from '@emberseal/domain/plans/model';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePdfPage } from '../../application/plans/usePdfPage';
import type { PagePicture } from '../../application/plans/useRenderer';
import { useTheme } from '../../theme/useTheme';
import { EmptyState } from '../EmptyState';
import { Loading } from '../Loading';
import { messageOf } from '../notices';
import { CameraFrame } from './CameraFrame';
import { MagnifiedPage } from './Magnified';
import { PageStepper } from './PageStepper';
import { useCamera } from './useCamera';
import { useFrame } from './useFrame';

type Props = Readonly<{ scope: string; file: FileRef }>;

/** Every page of a stored PDF, one at a time, to pan and zoom. It fills its parent. */
export function PdfPages({ scope, file }: Props) {
  const { colours } = useTheme();
  const [page, setPage] = useState(1);
  const { picture, pages, failure, retry, host } = usePdfPage(scope, file, page);
  const { frame, onLayout } = useFrame();
  const drawn =
    picture && frame ? (
      <Page key={page} picture={picture} frame={frame} label={`Page ${page}`} />
    ) : (
      <Loading label={`Drawing page ${page}`} />
    );

  return (
    <View style={[styles.fill, { backgroundColor: colours.page }]}>
      {host}
      <View onLayout={onLayout} style={[styles.fill, { backgroundColor: colours.surface }]}>
        {failure ? (
          <EmptyState
            icon="file-alert-outline"
            title="This page cannot be shown"
            message={messageOf(failure)}
            action={{ label: 'Try again', onPress: retry }}
          />
        ) : (
          drawn
        )}
      </View>
      <PageStepper page={page} pages={pages} onChange={setPage} />
    </View>
  );
}

type PageProps = Readonly<{ picture: PagePicture; frame: Size; label: string }>;

function Page({ picture, frame, label }: PageProps) {
  const camera = useCamera(picture, frame);
  return (
    <CameraFrame camera={camera} label={label}>
      <MagnifiedPage camera={camera} page={picture} />
    </CameraFrame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
