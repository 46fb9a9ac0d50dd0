import { AppError } from '../../../core/errors';
import type { CachedFile, ImageDirectory } from '../../../src/services/device';

// The Cache API outlasts a reload, as a phone's files outlast a restart.
const cache = await caches.open('images');
const objectUrls = new Map<string, string>();

function getCachePath(name: string): string {
  return `/${encodeURIComponent(name)}`;
}

async function describeFile(
  name: string,
  response: Response,
): Promise<CachedFile> {
  const blob = await response.blob();
  const uri = objectUrls.get(name) ?? URL.createObjectURL(blob);
  objectUrls.set(name, uri);
  return {
    name,
    uri,
    sizeBytes: blob.size,
    modifiedAt: Number(response.headers.get('X-Modified-At')),
  };
}

async function findFile(name: string): Promise<CachedFile | null> {
  const response = await cache.match(getCachePath(name));
  return response ? describeFile(name, response) : null;
}

export const imageDirectory: ImageDirectory = {
  findFile,
  async downloadFile(name, url) {
    const download = await fetch(url);
    if (!download.ok) {
      throw new AppError(
        'unavailable',
        `GET of ${name} returned HTTP ${download.status}`,
      );
    }
    const response = new Response(await download.blob(), {
      headers: { 'X-Modified-At': String(Date.now()) },
    });
    await cache.put(getCachePath(name), response.clone());
    return describeFile(name, response);
  },
  async listFiles() {
    const names = (await cache.keys()).map(request =>
      decodeURIComponent(new URL(request.url).pathname.slice(1)),
    );
    const files = await Promise.all(names.map(findFile));
    return files.filter(file => file !== null);
  },
  async deleteFile(name) {
    objectUrls.delete(name);
    await cache.delete(getCachePath(name));
  },
};
