import type { Metadata } from 'sharp';
import type { TiffDirectory } from './tiffDirectories';

/** The most that Photoshop allows, spot inks and saved selections included. */
export const MAX_CHANNEL_COUNT = 56;

export interface ImageChannels {
  /** CMYK without a color profile. */
  isDeviceCmyk: boolean;
  isLab: boolean;
  is16Bit: boolean;
  hasAlpha: boolean;
  /** Extra channels that are not transparency: spot inks or saved selections. */
  hasAuxiliaryChannels: boolean;
  /** sharp would otherwise apply a costly CMYK profile to every pixel before resizing. */
  shouldDeferProfile: boolean;
}

export function describeChannels(
  metadata: Metadata,
  directory?: TiffDirectory,
): ImageChannels {
  const isCmyk = metadata.space === 'cmyk';
  const isDeviceCmyk = isCmyk && !metadata.hasProfile;
  const isLab = metadata.space.startsWith('lab');
  const is16Bit = metadata.depth === 'ushort';
  const extraCount = directory?.extraChannelCount ?? 0;
  const declaresAlpha =
    directory && extraCount > 0 ? directory.hasAlpha : metadata.hasAlpha;
  // sharp corrupts these alpha channels, so such an image is shown opaque.
  const losesAlpha = isLab || (isDeviceCmyk && (is16Bit || extraCount > 1));
  const hasAlpha = declaresAlpha && !losesAlpha;
  return {
    isDeviceCmyk,
    isLab,
    is16Bit,
    hasAlpha,
    hasAuxiliaryChannels: extraCount > Number(hasAlpha),
    shouldDeferProfile: isCmyk && metadata.hasProfile && !metadata.hasAlpha,
  };
}
