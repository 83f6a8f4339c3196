import { present, type Absent } from '../lists/present';

/** "Block A · Level 3", from whichever parts there are. */
export const dotted = (...parts: (string | Absent)[]) => present(parts).join(' · ');
