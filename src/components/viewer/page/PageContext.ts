import { createContext } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import type { Rect, Size } from '../../../../core/geometry/types';
import type { Page } from '../../../../core/records/proofs';
import { useRequiredContext } from '../../../context/useRequiredContext';

interface DisplayedPage {
  page: Page;
  viewport: Size;
  /** The page's rectangle in the viewport. Changes on the UI thread, without a render. */
  frame: DerivedValue<Rect>;
}

export const PageContext = createContext<DisplayedPage | null>(null);

/** Available to the children of `ZoomablePage`. */
export function useDisplayedPage(): DisplayedPage {
  return useRequiredContext(PageContext, 'PageContext');
}
