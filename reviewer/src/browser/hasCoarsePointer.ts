/** True on touch devices, where focusing a field opens an on-screen keyboard. */
export function hasCoarsePointer(): boolean {
  return matchMedia('(pointer: coarse)').matches;
}
