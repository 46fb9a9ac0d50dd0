import { stat } from '@dr.pogodin/react-native-fs';
import type { PickResult } from '../../services/device';
import { convertUriToPath } from '../filePaths';

/** Measures the local copy, because a picker's reported size can be null or wrong. */
export async function createPickResult(
  uri: string,
  name: string | null,
): Promise<PickResult> {
  const { size } = await stat(convertUriToPath(uri));
  return { status: 'picked', file: { uri, name, sizeBytes: size } };
}
