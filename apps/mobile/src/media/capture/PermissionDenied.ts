export class PermissionDenied extends Error {
  constructor(readonly device: 'camera' | 'microphone' | 'camera and microphone') {
    super(`Emberseal is not allowed to use the ${device}.`);
  }
}
