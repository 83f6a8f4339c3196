import { useEffect, useRef, useState } from 'react';

import { LIMITS } from '@emberseal/domain/limits';
import { lengthText } from '@emberseal/domain/media/wording';

import { openCamera, Webcam } from '../../application/media/capture';
import type { PickedFile } from '../../application/media/pickFiles';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { Text } from '../Text';
import { FullScreen } from './FullScreen';
import type { Capture } from './useCapture';

type Take = Readonly<{ webcam: Webcam; onDone: (films: PickedFile[]) => void }>;

const TICK_MS = 250;

/** A browser has no camera app that keeps to a time limit, so videos are filmed in the page. */
export function useCapture(): Capture {
  const [take, setTake] = useState<Take>();
  useEffect(() => () => take?.webcam.close(), [take]);
  return {
    viewfinder: take && <Viewfinder {...take} />,
    async open(kind) {
      if (kind === 'photo') return openCamera(kind);
      const webcam = await Webcam.open();
      const films = await new Promise<PickedFile[]>((onDone) => setTake({ webcam, onDone }));
      setTake(undefined);
      return films;
    },
  };
}

function Viewfinder({ webcam, onDone }: Take) {
  const [seconds, setSeconds] = useState<number | null>(null);
  const recording = seconds !== null;

  useEffect(() => {
    if (!recording) return;
    const start = performance.now();
    const ticking = setInterval(() => {
      const elapsed = Math.floor((performance.now() - start) / 1000);
      setSeconds(elapsed);
      if (elapsed >= LIMITS.videoSeconds) webcam.stop();
    }, TICK_MS);
    return () => clearInterval(ticking);
  }, [recording, webcam]);

  function record() {
    void webcam.record().then((film) => onDone([film]));
    setSeconds(0);
  }

  const stop = () => webcam.stop();
  return (
    <FullScreen
      title="Record video"
      subtitle={`With sound, up to ${LIMITS.videoSeconds / 60} minutes`}
      onClose={recording ? stop : () => onDone([])}
      footer={
        <>
          <Row>
            <Text role="timer" variant="title" tabular>
              {lengthText(seconds ?? 0)}
            </Text>
            {recording && <Badge tone="bad" icon="record" label="Recording" />}
            <Text grow variant="small" tone="muted" align="right" tabular>
              {lengthText(Math.max(0, LIMITS.videoSeconds - (seconds ?? 0)))} left
            </Text>
          </Row>
          <ProgressBar
            label="Time used"
            segments={[{ value: seconds ?? 0, tone: 'accent' }]}
            total={LIMITS.videoSeconds}
          />
          <Button
            icon={recording ? 'stop' : 'record'}
            label={recording ? 'Stop and save' : 'Start recording'}
            onPress={recording ? stop : record}
          />
        </>
      }
    >
      <Preview stream={webcam.stream} />
    </FullScreen>
  );
}

function Preview({ stream }: Readonly<{ stream: MediaStream }>) {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current) video.current.srcObject = stream;
  }, [stream]);
  return (
    <video ref={video} aria-label="What the camera sees" autoPlay muted playsInline style={fill} />
  );
}

const fill = { width: '100%', height: '100%' };
