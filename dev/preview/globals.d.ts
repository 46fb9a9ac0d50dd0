import type { DevEndpoints } from '../endpoints';

declare global {
  interface Window {
    /** Set by /dev/endpoints.js. */
    devEndpoints: DevEndpoints;
  }
}
