import { watch } from 'node:fs';
import { join } from 'node:path';
import { debounce } from 'es-toolkit';
import { ROOT_DIRECTORY } from '../paths';

const SERVER_SOURCE_DIRECTORIES = ['core', 'functions/src', 'reviewer/src'];
const DEBOUNCE_MS = 300;

export function watchServerSources(rebuild: () => Promise<void>): void {
  const scheduleRebuild = debounce(
    () => void rebuild().catch(console.error),
    DEBOUNCE_MS,
  );
  for (const directory of SERVER_SOURCE_DIRECTORIES) {
    watch(
      join(ROOT_DIRECTORY, directory),
      { recursive: true },
      scheduleRebuild,
    );
  }
}
