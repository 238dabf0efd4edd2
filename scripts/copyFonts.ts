import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

// Android finds a font by file name and iOS by PostScript name, so the two must be equal.
const fontsByPostScriptName = {
  'MavenPro-Bold': 'maven-pro/700Bold/MavenPro_700Bold',
  'Inter-Regular': 'inter/400Regular/Inter_400Regular',
  'Inter-SemiBold': 'inter/600SemiBold/Inter_600SemiBold',
  'NotoSansJP-Regular': 'noto-sans-jp/400Regular/NotoSansJP_400Regular',
  'NotoSansJP-Bold': 'noto-sans-jp/700Bold/NotoSansJP_700Bold',
};

const fontsFolder = path.join(__dirname, '../assets/fonts');
mkdirSync(fontsFolder, { recursive: true });

for (const [name, source] of Object.entries(fontsByPostScriptName)) {
  copyFileSync(
    require.resolve(`@expo-google-fonts/${source}.ttf`),
    path.join(fontsFolder, `${name}.ttf`),
  );
}
