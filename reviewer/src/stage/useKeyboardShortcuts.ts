import { useEffect } from 'react';
import { getDraftMark } from '../../../core/drafts/draft';
import { dispatchDraft, useDraftStore } from '../drafts/draftStore';
import { undoMark } from '../drafts/undoMark';
import { closePanel } from '../threads/panelFocus';

function handleKeyDown(event: KeyboardEvent): void {
  const { key, ctrlKey, metaKey, shiftKey, target } = event;
  if (
    event.isComposing ||
    (target instanceof Element && target.closest('dialog'))
  ) {
    return;
  }
  const { draft } = useDraftStore.getState();
  const isUndoKey = key === 'z' && (ctrlKey || metaKey) && !shiftKey;
  const hasTextToUndo =
    target instanceof HTMLTextAreaElement && target.value !== '';

  if (isUndoKey && !hasTextToUndo && getDraftMark(draft)) {
    event.preventDefault();
    undoMark();
  } else if (key === 'Escape' && draft.tool) {
    dispatchDraft({ type: 'select-tool', tool: null });
  } else if (key === 'Escape') {
    closePanel();
  }
}

export function useKeyboardShortcuts(): void {
  useEffect(() => {
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, []);
}
