export { openCamera, type Shot } from '../../media/camera';
export { PermissionDenied } from '../../media/PermissionDenied';
export { Webcam } from '../../media/Webcam';
