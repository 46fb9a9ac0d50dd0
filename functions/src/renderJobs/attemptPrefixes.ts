import { getImageKey, getVersionPrefix } from '../storage/objectKeys';
import type { Attempt } from './renderJob';

export interface AttemptPrefixes {
  original: string;
  convertedPdf: string;
  images: string;
}

/** Unique to the job, so a late run cannot overwrite another attempt's objects. */
export function getAttemptPrefixes({ job, version }: Attempt): AttemptPrefixes {
  return {
    original: `${getVersionPrefix(version)}originals/${job.id}/`,
    convertedPdf: `${getVersionPrefix(version)}converted/${job.id}/`,
    images: getImageKey(version, `pages/${job.id}/`),
  };
}
