import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';

import { isVideo } from '@emberseal/domain/media/fileTypes';
import type { Attachment } from '@emberseal/domain/media/model';
import { isPhoto, type Photo } from '@emberseal/domain/media/pictures';
import type { Size } from '@emberseal/domain/plans/model';

import { EmptyState } from '../EmptyState';
import { CameraFrame } from '../plans/CameraFrame';
import { PdfPages } from '../plans/PdfPages';
import { useCamera } from '../plans/useCamera';
import { browsingGesture } from './browsingGesture';
import { PhotoLayers } from './PhotoLayers';
import { StoredImage } from './StoredImage';
import { WithFile } from './WithFile';

type Props = Readonly<{
  scope: string;
  attachment: Attachment;
  label: string;
  onStep: (by: number) => void;
}>;

/** A photo to zoom, a video to play or a document to read. It fills its parent. */
export function AttachmentView({ scope, attachment, label, onStep }: Props) {
  const file = attachment.original;
  if (isPhoto(attachment)) {
    return (
      <WithFile scope={scope} file={attachment.view}>
        {(viewUri, frame) => (
          <Zoomable {...{ scope, label, viewUri, frame, onStep }} photo={attachment} />
        )}
      </WithFile>
    );
  }
  return (
    <WithFile scope={scope} file={file}>
      {(uri) => {
        if (isVideo(file.type)) return <Player uri={uri} />;
        if (file.type === 'application/pdf') return <PdfPages scope={scope} file={file} />;
        return <StoredImage {...{ scope, file, label }} fit="contain" style={styles.fill} />;
      }}
    </WithFile>
  );
}

type ZoomableProps = Omit<Props, 'attachment'> &
  Readonly<{ photo: Photo; viewUri: string; frame: Size }>;

function Zoomable({ scope, label, photo, viewUri, frame, onStep }: ZoomableProps) {
  const camera = useCamera(photo, frame);
  const full = photo.markup?.flattened ?? photo.original;
  return (
    <CameraFrame camera={camera} label={label} gesture={browsingGesture(camera, onStep)}>
      <PhotoLayers {...{ scope, camera, viewUri, full }} />
    </CameraFrame>
  );
}

function Player({ uri }: Readonly<{ uri: string }>) {
  const player = useVideoPlayer({ uri }, (opened) => opened.play());
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  return status === 'error' ? (
    <EmptyState
      icon="video-off-outline"
      title="This device cannot play this video"
      message="The video itself is safe. Save a copy to watch it in another app."
    />
  ) : (
    <VideoView player={player} playsInline contentFit="contain" style={styles.fill} />
  );
}

const styles = StyleSheet.create({ fill: { width: '100%', height: '100%' } });
