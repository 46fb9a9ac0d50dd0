// Only the deployed rendering codebase installs this package. These are the parts of 0.2.5 in use.
declare module '@deepseek-ai/libreoffice-kit' {
  export interface ConverterOptions {
    timeoutMs?: number;
    maxInputBytes?: number;
    maxOutputBytes?: number;
    maxArchiveEntries?: number;
    maxUncompressedBytes?: number;
    maxImageResolution?: number;
    fontDirectories?: string[];
    fontFallbacks?: string[][];
    fontMetadataCacheDirectory?: string | false;
  }

  export interface Converter {
    /** Both paths are absolute, and `outputPath` must not exist. */
    render(request: {
      inputPath: string;
      outputPath: string;
    }): Promise<unknown>;
    dispose(): Promise<void>;
  }

  export function createConverter(
    options: ConverterOptions,
  ): Promise<Converter>;
}
