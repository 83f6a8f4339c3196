import { readFile } from 'node:fs/promises';

const font = (weight: string) =>
  readFile(require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`));

export const interFonts = async () => ({
  regular: await font('400Regular'),
  bold: await font('600SemiBold'),
});
