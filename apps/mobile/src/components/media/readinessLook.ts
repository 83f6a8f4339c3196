import type { Readiness } from '../../application/media/readiness';
import type { BadgeLook } from '../Badge';

const LOOKS: Record<Readiness['state'], Required<BadgeLook>> = {
  checking: { tone: 'neutral', icon: 'progress-check', label: 'Checking this device' },
  ready: { tone: 'good', icon: 'check-circle-outline', label: 'Ready offline' },
  downloading: { tone: 'accent', icon: 'cloud-download-outline', label: 'Downloading' },
  noSignal: { tone: 'waiting', icon: 'cloud-off-outline', label: 'Still to download:' },
  noRoom: { tone: 'waiting', icon: 'harddisk-remove', label: 'No room on this device for:' },
  notKept: { tone: 'neutral', icon: 'cloud-outline', label: 'Online only:' },
  notUploaded: { tone: 'waiting', icon: 'cloud-clock-outline', label: 'Not uploaded yet: some' },
};

export function readinessLook({ state, missing }: Readiness): Required<BadgeLook> {
  const look = LOOKS[state];
  return { ...look, label: `${look.label} ${missing.join(', ')}`.trim() };
}
