export const ABSENCES = {
  notUploaded: {
    icon: 'cloud-clock-outline',
    title: 'Not uploaded yet',
    message: 'It is still on the device that captured it, and will show here once it arrives.',
  },
  notDownloaded: {
    icon: 'cloud-off-outline',
    title: 'Not on this device',
    message: 'It will download by itself when you have signal.',
  },
} as const;
