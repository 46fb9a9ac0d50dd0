import { Undo2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createClientId } from '../../../core/clientId';
import { getDraftMark, getDraftTarget } from '../../../core/drafts/draft';
import { describeThreadLocation } from '../../../core/threads/descriptions';
import { Button } from '../components/Button';
import { dispatchDraft, useDraftStore } from '../drafts/draftStore';
import { undoMark } from '../drafts/undoMark';
import { useSendComment } from '../drafts/useSendComment';
import { Composer } from './Composer';
import { COMPOSER_FIELD_ID } from './panelFocus';

export function DraftComposer({ versionId }: { versionId: string }): ReactNode {
  const { t } = useTranslation('viewer');
  const draft = useDraftStore(state => state.draft);
  const sendComment = useSendComment();

  function sendDraft(body: string): void {
    const target = getDraftTarget(draft);
    sendComment({ clientId: createClientId(), versionId, target, body });
    dispatchDraft({ type: 'clear' });
  }

  const mark = getDraftMark(draft);
  return (
    <div className="draft-composer">
      {mark && (
        <div className="draft-mark-summary">
          <span className="swatch" style={{ color: mark.color }} />
          <span className="truncated">
            {t(`tools.${mark.kind}`)} · {describeThreadLocation(t, { mark })}
          </span>
          <Button variant="ghost" icon={Undo2} onClick={undoMark}>
            {t('tools.undo')}
          </Button>
        </div>
      )}
      <Composer
        fieldId={COMPOSER_FIELD_ID}
        label={t('composer.label')}
        placeholder={t(
          mark ? 'composer.markPlaceholder' : 'composer.filePlaceholder',
        )}
        text={draft.text}
        onChangeText={text => dispatchDraft({ type: 'set-text', text })}
        onSend={sendDraft}
      />
    </div>
  );
}
