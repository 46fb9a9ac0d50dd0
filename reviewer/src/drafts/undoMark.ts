import { getDraftMark } from '../../../core/drafts/draft';
import { updateView } from '../review/viewStore';
import { dispatchDraft, useDraftStore } from './draftStore';

/** Also closes the phone's sheet when the draft becomes empty. */
export function undoMark(): void {
  dispatchDraft({ type: 'undo-mark' });
  const { draft } = useDraftStore.getState();
  if (!getDraftMark(draft) && draft.text === '') {
    updateView({ panel: 'closed' });
  }
}
