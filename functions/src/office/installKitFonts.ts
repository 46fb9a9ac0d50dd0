// The deployed rendering codebase runs this as its postinstall script.
// libreoffice-kit itself loads only regular faces, so bold and italic would be lost,
// and it substitutes no font that a document names through its theme.
import { copyFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { resolveKitPaths } from './kitPaths';
import { formatFontconfigRules, listOfficeFontFiles } from './officeFonts';

// Cloud Functions runs Linux. The machine that deploys installs the package but never converts.
if (process.platform === 'linux') {
  const { fontDirectory, fontconfigPath } = resolveKitPaths();
  for (const fontPath of listOfficeFontFiles()) {
    copyFileSync(fontPath, join(fontDirectory, basename(fontPath)));
  }
  writeFileSync(fontconfigPath, formatFontconfigRules());
}
