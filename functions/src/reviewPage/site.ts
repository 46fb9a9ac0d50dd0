import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { formatThemeVariables } from './themeVariables';

export interface Site {
  origin: string;
  /** Prefix of every public path. The platform strips it before Express routes. */
  basePath: string;
  scriptPath: string;
  /** Chunks that the entry script imports statically. */
  preloadPaths: string[];
  /** The app icon. Without a declared image, a link preview takes the first one on the page. */
  previewImageUrl: string;
  /** Inlined in every page, so that the first paint waits for no request. */
  stylesheet: string;
}

interface ManifestChunk {
  file: string;
  imports?: string[];
}

export function loadSite(reviewBaseUrl: string, assetDirectory: string): Site {
  const readAsset = (name: string): string =>
    readFileSync(join(assetDirectory, name), 'utf8');
  const manifest = JSON.parse(readAsset('manifest.json')) as Record<
    string,
    ManifestChunk
  >;
  const { origin, pathname } = new URL(reviewBaseUrl);
  const basePath = pathname.replace(/\/+$/, '');
  const { file, imports = [] } = manifest['src/main.tsx'];
  return {
    origin,
    basePath,
    scriptPath: `${basePath}/${file}`,
    preloadPaths: imports.map(name => `${basePath}/${manifest[name].file}`),
    previewImageUrl: `${origin}${basePath}/${manifest['../assets/play-store-icon.png'].file}`,
    stylesheet: formatThemeVariables() + readAsset(manifest['style.css'].file),
  };
}
