import { USUAL_REM } from './scalable';

// Read once, because asking makes the browser work out every style that is pending.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM;

export const textScale = () => scale;
