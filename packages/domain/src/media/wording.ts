import { MB } from '../limits';

/** "640 kB", "4.1 MB", "1.2 GB". */
export function sizeText(bytes: number): string {
  const megabytes = bytes / MB;
  if (megabytes >= 1000) return `${(megabytes / 1024).toFixed(1)} GB`;
  if (megabytes < 0.95) return `${Math.ceil(bytes / 1024)} kB`;
  return `${Number(megabytes.toFixed(megabytes < 100 ? 1 : 0))} MB`;
}

/** "0:03", "5:00". */
export function lengthText(seconds: number): string {
  const whole = seconds > 0 ? Math.max(1, Math.round(seconds)) : 0;
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}
