import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { AppError } from '../../../core/errors';
import type { PickResult } from '../../services/device';
import { createPickResult } from './createPickResult';

const IMAGE_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  // Any lower value recompresses the artwork.
  quality: 1,
  // Converts HEIC to JPEG.
  assetRepresentationMode: 'compatible',
};

// A UUID from the library, or a media id from Android's photo picker.
const GENERATED_NAME_PATTERN =
  /^((rn_image_picker_lib_temp_)?[\da-f-]{36}|\d{7,})\.\w+$/i;

function getOriginalName(fileName: string | undefined): string | null {
  return fileName && !GENERATED_NAME_PATTERN.test(fileName) ? fileName : null;
}

async function readResponse({
  didCancel,
  errorCode,
  errorMessage,
  assets,
}: ImagePickerResponse): Promise<PickResult> {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  const asset = assets?.at(0);
  if (!asset?.uri) {
    throw new AppError(
      errorCode === 'camera_unavailable' ? 'camera-unavailable' : 'pick-failed',
      `Image picker errorCode ${errorCode}: ${errorMessage}`,
    );
  }
  return createPickResult(asset.uri, getOriginalName(asset.fileName));
}

export async function pickPhoto(): Promise<PickResult> {
  return readResponse(await launchImageLibrary(IMAGE_OPTIONS));
}

export async function takePhoto(): Promise<PickResult> {
  // Without permission, iOS opens a black viewfinder and reports no error.
  // Android delegates to the camera app and needs no permission.
  if (Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission === RESULTS.UNAVAILABLE) {
      throw new AppError(
        'camera-unavailable',
        'Camera permission is unavailable',
      );
    }
    if (permission !== RESULTS.GRANTED) {
      return { status: 'denied' };
    }
  }
  return readResponse(
    await launchCamera({ ...IMAGE_OPTIONS, presentationStyle: 'fullScreen' }),
  );
}
