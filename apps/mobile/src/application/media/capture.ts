export { openCamera, type Shot } from '../../media/capture/camera';
export { PermissionDenied } from '../../media/capture/PermissionDenied';
export { Webcam } from '../../media/capture/Webcam';
export { loadDecoder } from '../../media/scan/loadDecoder';
