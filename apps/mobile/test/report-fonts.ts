import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

function fontFile(weight: string): Uint8Array {
  return readFileSync(resolve(`@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`));
}

export const reportFonts = { regular: fontFile('400Regular'), bold: fontFile('600SemiBold') };
