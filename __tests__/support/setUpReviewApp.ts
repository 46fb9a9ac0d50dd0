import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { RunningServer } from '../../dev/listen';
import { serveReviewApp } from '../../dev/stack/serveReviewApp';
import { setUpBackend } from './setUpBackend';

const BUILD_FILES = {
  'manifest.json': JSON.stringify({
    'src/main.tsx': { file: 'assets/main-1a2b.js' },
    '../assets/play-store-icon.png': { file: 'assets/icon-5e6f.png' },
    'style.css': { file: 'assets/style-3c4d.css' },
  }),
  'assets/main-1a2b.js': 'console.log("page");\n'.repeat(200),
  'assets/style-3c4d.css': 'body{margin:0}',
};

/** The review function over HTTP, on a minimal build. Populated before the first test. */
export function setUpReviewApp() {
  const backend = setUpBackend();
  const server = {} as RunningServer;
  let assetDirectory: string;

  beforeAll(async () => {
    assetDirectory = await mkdtemp(join(tmpdir(), 'inkpass-assets-'));
    await mkdir(join(assetDirectory, 'assets'));
    for (const [name, content] of Object.entries(BUILD_FILES)) {
      await writeFile(join(assetDirectory, name), content);
    }
    Object.assign(
      server,
      await serveReviewApp(backend.services, assetDirectory),
    );
  });
  afterAll(async () => {
    await server.stop();
    await rm(assetDirectory, { recursive: true });
  });
  return { backend, server };
}
