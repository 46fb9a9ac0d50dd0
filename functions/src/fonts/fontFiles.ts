import { dirname, join } from 'node:path';

export type FontStyle = 'regular' | 'bold' | 'italic' | 'boldItalic';
type FontPaths = Record<FontStyle, string>;

function getUprightPaths(regular: string, bold: string): FontPaths {
  return { regular, bold, italic: regular, boldItalic: bold };
}

function getGoogleFontPaths(packageEntry: string, prefix: string): FontPaths {
  const getPath = (variant: string): string =>
    join(dirname(packageEntry), variant, `${prefix}_${variant}.ttf`);
  return {
    regular: getPath('400Regular'),
    bold: getPath('700Bold'),
    italic: getPath('400Regular_Italic'),
    boldItalic: getPath('700Bold_Italic'),
  };
}

function getNotoFontPaths(
  packageEntry: string,
  prefix: string,
  extension: string,
): FontPaths {
  const getPath = (weight: string): string =>
    join(dirname(packageEntry), '../fonts', `${prefix}-${weight}.${extension}`);
  return getUprightPaths(getPath('Regular'), getPath('Bold'));
}

const nanumGothic = getGoogleFontPaths(
  require.resolve('@expo-google-fonts/nanum-gothic'),
  'NanumGothic',
);

/** Absolute paths of the bundled fonts, by family name and style. */
export const FONT_PATHS = {
  /** Arial metrics. Latin, Cyrillic, Greek and Hebrew, as are Tinos and Cousine. */
  Arimo: getGoogleFontPaths(
    require.resolve('@expo-google-fonts/arimo'),
    'Arimo',
  ),
  /** Times New Roman metrics. */
  Tinos: getGoogleFontPaths(
    require.resolve('@expo-google-fonts/tinos'),
    'Tinos',
  ),
  /** Courier New metrics. */
  Cousine: getGoogleFontPaths(
    require.resolve('@expo-google-fonts/cousine'),
    'Cousine',
  ),
  /** Calibri metrics. Latin, Cyrillic and Greek. */
  Carlito: getGoogleFontPaths(
    require.resolve('@expo-google-fonts/carlito'),
    'Carlito',
  ),
  /** Cambria metrics. Latin only. */
  Caladea: getGoogleFontPaths(
    require.resolve('@expo-google-fonts/caladea'),
    'Caladea',
  ),
  'Noto Naskh Arabic': getNotoFontPaths(
    require.resolve('@embedpdf/fonts-arabic'),
    'NotoNaskhArabic',
    'ttf',
  ),
  /** Simplified and traditional Chinese, kanji and kana. */
  'Noto Sans S Chinese': getNotoFontPaths(
    require.resolve('@embedpdf/fonts-sc'),
    'NotoSansHans',
    'otf',
  ),
  /** Hangul. */
  NanumGothic: getUprightPaths(nanumGothic.regular, nanumGothic.bold),
} satisfies Record<string, FontPaths>;

export type FontFamily = keyof typeof FONT_PATHS;

export function listFontFiles(): string[] {
  return [...new Set(Object.values(FONT_PATHS).flatMap(Object.values<string>))];
}
