import type { OfficeKind } from '../../../core/records/proofs';

export interface OfficeConversion {
  kind: OfficeKind;
  inputPath: string;
  outputPath: string;
}

export interface OfficeConverter {
  /** Rejects with an AppError whose code is a RefusalCode or `unreadable`. */
  convertToPdf(conversion: OfficeConversion): Promise<void>;
}
