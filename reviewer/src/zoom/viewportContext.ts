import { createContext, use } from 'react';
import type { Viewport } from './Viewport';

export const ViewportContext = createContext<Viewport | null>(null);

export function useViewport(): Viewport {
  const viewport = use(ViewportContext);
  if (!viewport) {
    throw new Error('useViewport requires a ZoomablePage ancestor');
  }
  return viewport;
}
