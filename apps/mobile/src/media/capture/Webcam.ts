import { BlobFile } from '../files/BlobFile';
import type { PickedFile } from '../LocalFile';
import { PermissionDenied } from './PermissionDenied';

/** Five minutes come to about 90 MB. */
const BITS_PER_SECOND = 2_500_000;
const SLICE_MS = 1000;

/** Films with sound in a browser. */
export class Webcam {
  private readonly recorder: MediaRecorder;

  private constructor(readonly stream: MediaStream) {
    // iPhones do not play WebM, so it is only for browsers that cannot write H.264.
    const mimeType = ['video/mp4;codecs=avc1,mp4a.40.2', 'video/webm'].find((type) =>
      MediaRecorder.isTypeSupported(type),
    );
    this.recorder = new MediaRecorder(stream, { mimeType, videoBitsPerSecond: BITS_PER_SECOND });
  }

  static async open(): Promise<Webcam> {
    try {
      const video = { facingMode: 'environment', width: 1280, height: 720 };
      return new Webcam(await navigator.mediaDevices.getUserMedia({ video, audio: true }));
    } catch (cause) {
      const denied = cause instanceof DOMException && cause.name === 'NotAllowedError';
      if (denied) throw new PermissionDenied('camera and microphone');
      throw new Error('No camera with a microphone is free. Choose a video file instead.', {
        cause,
      });
    }
  }

  /** Resolves with the film once it is stopped, or the camera is unplugged. */
  record(): Promise<PickedFile> {
    const slices: Blob[] = [];
    this.recorder.ondataavailable = ({ data }) => slices.push(data);
    this.recorder.start(SLICE_MS);
    const type = this.recorder.mimeType;
    return new Promise((resolve) => {
      this.recorder.onstop = () =>
        resolve({ name: 'Recording', file: new BlobFile(new Blob(slices, { type })) });
    });
  }

  stop(): void {
    this.recorder.stop();
  }

  close(): void {
    for (const track of this.stream.getTracks()) track.stop();
  }
}
