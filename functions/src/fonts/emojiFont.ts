/** Monochrome outlines, which a PDF embeds like any other font. */
export const EMOJI_FONT_PATH =
  require.resolve('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf');
