import { dirname, join } from 'node:path';

const ENGINE_PACKAGE = `@deepseek-ai/libreoffice-kit-linux-${process.arch}-glibc`;

export interface KitPaths {
  fontDirectory: string;
  fontconfigPath: string;
}

/** LibreOffice ignores the host's fonts here, but scans these locations at startup. */
export function resolveKitPaths(): KitPaths {
  const manifestPath = require.resolve(`${ENGINE_PACKAGE}/package.json`);
  const root = join(dirname(manifestPath), 'program');
  return {
    fontDirectory: join(root, 'share/fonts/truetype'),
    fontconfigPath: join(root, 'program/resource/common/fonts/fc_local.conf'),
  };
}
