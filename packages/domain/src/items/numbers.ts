/** Such as K7-0142: final while offline, because no two devices share a code. */
export const itemNumber = (deviceCode: string, counter: number) =>
  `${deviceCode}-${String(counter).padStart(4, '0')}`;
