import { flushSync } from 'react-dom';
import { updateView, type ViewState } from './viewStore';

export function updateViewAndFocus(
  changes: Partial<ViewState>,
  elementId: string,
): void {
  // eslint-disable-next-line @eslint-react/dom-no-flush-sync -- iOS opens the keyboard only for a focus inside the gesture.
  flushSync(() => updateView(changes));
  document.getElementById(elementId)?.focus();
}
