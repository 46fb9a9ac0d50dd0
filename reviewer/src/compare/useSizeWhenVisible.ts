import { useCallback, useState, type RefCallback } from 'react';
import type { Size } from '../../../core/geometry/types';

/** The size is null until the element first scrolls into view, which defers loading its content. */
export function useSizeWhenVisible(): [RefCallback<HTMLElement>, Size | null] {
  const [size, setSize] = useState<Size | null>(null);
  const observeElement = useCallback((element: HTMLElement) => {
    const observer = new IntersectionObserver(entries => {
      if (entries.some(entry => entry.isIntersecting)) {
        setSize({ width: element.clientWidth, height: element.clientHeight });
      }
    });
    observer.observe(element);
    return () => observer.disconnect();
  }, []);
  return [observeElement, size];
}
