import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { Asset } from 'expo-asset';
import type { FontFiles } from '../../ports/documents';

export async function readReportFonts(
  read: (asset: Asset) => Promise<Uint8Array>,
): Promise<FontFiles> {
  const [regular, bold] = await Promise.all([
    read(Asset.fromModule(NotoSans_400Regular)),
    read(Asset.fromModule(NotoSans_600SemiBold)),
  ]);
  return { regular, bold };
}
