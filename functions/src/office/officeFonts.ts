import { listFontFiles } from '../fonts/fontFiles';
import { EMOJI_FONT_PATH } from '../fonts/emojiFont';

/** The first entry is a bundled family; it replaces the others. OpenSymbol is LibreOffice's own. */
export const FONT_SUBSTITUTES = [
  ['Arimo', 'sans-serif', 'Arial', 'Helvetica', 'Liberation Sans'],
  ['Tinos', 'serif', 'Times New Roman', 'Times', 'Liberation Serif'],
  ['Tinos', 'Garamond', 'Baskerville', 'Book Antiqua', 'Palatino Linotype'],
  ['Cousine', 'monospace', 'Courier New', 'Courier', 'Consolas', 'Menlo'],
  ['Carlito', 'Calibri', 'Calibri Light'],
  ['Carlito', 'Aptos', 'Aptos Display', 'Aptos Narrow'],
  ['Caladea', 'Cambria', 'Georgia'],
  ['OpenSymbol', 'Symbol', 'Wingdings'],
];

export function listOfficeFontFiles(): string[] {
  return [...listFontFiles(), EMOJI_FONT_PATH];
}

/** FONT_SUBSTITUTES as a Fontconfig file. */
export function formatFontconfigRules(): string {
  const aliases = FONT_SUBSTITUTES.flatMap(([substitute, ...families]) =>
    families.map(
      family =>
        `<alias binding="same"><family>${family}</family><accept><family>${substitute}</family></accept></alias>`,
    ),
  );
  return `<fontconfig>\n${aliases.join('\n')}\n</fontconfig>\n`;
}
