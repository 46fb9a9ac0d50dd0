// The frame and the app share an origin, so localStorage carries the frame's switches.
export const OFFLINE_KEY = 'preview.offline';
export const ACCESS_DENIED_KEY = 'preview.accessDenied';

export function isSimulated(key: string): boolean {
  return localStorage.getItem(key) === 'true';
}

/** Describes, beside the phone frame, a system screen that a browser lacks. */
export function reportToFrame(message: string): Promise<void> {
  window.parent.postMessage({ systemMessage: message }, location.origin);
  return Promise.resolve();
}
