import { PixelRatio } from 'react-native';

/** How many times larger than usual the reader has set their text. */
export const textScale = () => PixelRatio.getFontScale();
