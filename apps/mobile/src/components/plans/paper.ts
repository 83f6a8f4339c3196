import { lightTheme } from '../../theme/palette';

/** Plans stay white in both themes, so what is drawn on them keeps the light colours. */
export const onPaper = lightTheme.colours;
export const paper = onPaper.field;
