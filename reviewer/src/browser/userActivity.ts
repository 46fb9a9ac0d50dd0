import { create } from 'zustand';
import { MINUTE_MS } from '../../../core/limits';

const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

/** A script cannot forge a trusted event, so link scanners never set `hasInteracted`. */
export const useUserActivity = create(() => ({
  hasInteracted: false,
  isIdle: false,
}));

function startIdleTimeout(): number {
  return window.setTimeout(
    () => useUserActivity.setState({ isIdle: true }),
    IDLE_TIMEOUT_MS,
  );
}

let idleTimeoutId = startIdleTimeout();

function handleGesture(event: Event): void {
  if (event.isTrusted) {
    clearTimeout(idleTimeoutId);
    idleTimeoutId = startIdleTimeout();
    useUserActivity.setState({ hasInteracted: true, isIdle: false });
  }
}

for (const type of ['pointerdown', 'click', 'keydown', 'wheel']) {
  window.addEventListener(type, handleGesture, { passive: true });
}
