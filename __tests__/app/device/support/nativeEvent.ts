/** A Turbo Native Module's EventEmitter property. */
export function createNativeEvent() {
  const listeners = new Set<(event: unknown) => void>();
  function addListener(listener: (event: unknown) => void) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }
  return Object.assign(addListener, {
    emit: (event?: unknown) => listeners.forEach(listener => listener(event)),
  });
}
