import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const resolvePath = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

// The review function renders the HTML and finds these files through the manifest.
export default defineConfig({
  root: resolvePath('.'),
  // Relative, because the public path prefix is a runtime setting.
  base: './',
  plugins: [react()],
  build: {
    outDir: resolvePath('../dist/reviewer'),
    emptyOutDir: true,
    manifest: 'manifest.json',
    cssCodeSplit: false,
    modulePreload: false,
    rolldownOptions: {
      input: ['src/main.tsx', '../assets/play-store-icon.png'].map(resolvePath),
    },
  },
});
