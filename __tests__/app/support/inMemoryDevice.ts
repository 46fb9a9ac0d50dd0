import type {
  CachedFile,
  FilePicker,
  ImageDirectory,
  KeyValueStorage,
  Network,
} from '../../../src/services/device';

export function createKeyValueStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
  };
}

export function createImageDirectory(fileSizeBytes = 1000): ImageDirectory {
  const files = new Map<string, CachedFile>();
  let downloadCount = 0;
  return {
    findFile: async name => files.get(name) ?? null,
    listFiles: async () => [...files.values()],
    deleteFile: async name => void files.delete(name),
    async downloadFile(name) {
      downloadCount += 1;
      const file = {
        name,
        uri: `file:///cache/${name}`,
        sizeBytes: fileSizeBytes,
        modifiedAt: downloadCount,
      };
      files.set(name, file);
      return file;
    },
  };
}

export function createNetwork() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  const subscribe: Network['subscribe'] = listener => {
    listeners.add(listener);
    listener(isOnline);
    return () => listeners.delete(listener);
  };
  return {
    subscribe,
    setOnline(value: boolean) {
      isOnline = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

/** Cancels every pick and reads every file as a PDF, until a test overrides it. */
export function createFilePicker(): jest.Mocked<FilePicker> {
  return {
    pickFile: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    readHeader: jest.fn().mockResolvedValue(Buffer.from('%PDF-1.7')),
    computeSha256: jest.fn().mockResolvedValue('f'.repeat(64)),
    deleteCopy: jest.fn().mockResolvedValue(undefined),
  };
}
