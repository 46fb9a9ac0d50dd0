import { updateViewAndFocus } from '../review/updateViewAndFocus';

export const COMPOSER_FIELD_ID = 'composer-field';
export const DECISION_LOG_ID = 'decision-log';
export const PANEL_TITLE_ID = 'panel-title';
export const PANEL_BUTTON_ID = 'panel-button';
export const SELECTED_THREAD_ID = 'selected-thread';

export function openComposer(): void {
  updateViewAndFocus(
    { panel: 'composer', selectedThreadId: null },
    COMPOSER_FIELD_ID,
  );
}

export function openPanel(): void {
  updateViewAndFocus(
    { panel: 'threads', selectedThreadId: null },
    PANEL_TITLE_ID,
  );
}

export function openDecisionLog(): void {
  updateViewAndFocus({ panel: 'threads' }, DECISION_LOG_ID);
}

export function openThread(selectedThreadId: string): void {
  updateViewAndFocus(
    { panel: 'threads', selectedThreadId },
    SELECTED_THREAD_ID,
  );
}

export function closePanel(): void {
  updateViewAndFocus(
    { panel: 'closed', selectedThreadId: null },
    PANEL_BUTTON_ID,
  );
}
