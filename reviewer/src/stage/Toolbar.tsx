import {
  Eye,
  EyeOff,
  Hand,
  MapPin,
  MessageSquare,
  MoveUpRight,
  PenLine,
  Square,
} from 'lucide-react';
import type { MouseEvent, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MARK_KINDS } from '../../../core/drafts/draft';
import type { MarkKind } from '../../../core/records/feedback';
import { IconButton } from '../components/Button';
import { CountBadge } from '../components/CountBadge';
import { dispatchDraft, useDraftStore } from '../drafts/draftStore';
import { updateView, useViewStore } from '../review/viewStore';
import { closePanel, openPanel, PANEL_BUTTON_ID } from '../threads/panelFocus';
import { ColorPicker } from './ColorPicker';
import './toolbar.css';

const TOOL_ICONS = {
  point: MapPin,
  box: Square,
  arrow: MoveUpRight,
  freehand: PenLine,
};

function selectTool(tool: MarkKind | null, event: MouseEvent): void {
  dispatchDraft({ type: 'select-tool', tool });
  if (!tool) {
    return;
  }
  const hasDraftMark = useDraftStore.getState().draft.markHistory.length > 0;
  updateView({
    panel: hasDraftMark ? 'composer' : 'closed',
    selectedThreadId: null,
    areMarksHidden: false,
  });
  const isKeyboardClick = event.detail === 0;
  if (isKeyboardClick) {
    document.querySelector<HTMLElement>('.viewport')?.focus();
  }
}

interface ToolbarProps {
  canComment: boolean;
  threadCount: number;
}

export function Toolbar({ canComment, threadCount }: ToolbarProps): ReactNode {
  const { t } = useTranslation('viewer');
  const tool = useDraftStore(state => state.draft.tool);
  const areMarksHidden = useViewStore(view => view.areMarksHidden);
  const isPanelOpen = useViewStore(view => view.panel === 'threads');

  return (
    <div className="toolbar" role="group" aria-label={t('tools.label')}>
      {canComment && (
        <>
          <IconButton
            className="move-tool"
            icon={Hand}
            label={t('tools.move')}
            aria-pressed={tool === null}
            onClick={event => selectTool(null, event)}
          />
          {MARK_KINDS.map(kind => (
            <IconButton
              key={kind}
              className="mark-tool"
              icon={TOOL_ICONS[kind]}
              label={t(`tools.${kind}`)}
              aria-pressed={tool === kind}
              onClick={event => selectTool(tool === kind ? null : kind, event)}
            >
              <span className="tool-label">{t(`tools.${kind}`)}</span>
            </IconButton>
          ))}
          <ColorPicker />
        </>
      )}
      <IconButton
        icon={areMarksHidden ? EyeOff : Eye}
        label={t(areMarksHidden ? 'marks.show' : 'marks.hide')}
        onClick={() => updateView({ areMarksHidden: !areMarksHidden })}
      />
      <IconButton
        id={PANEL_BUTTON_ID}
        className="panel-toggle"
        icon={MessageSquare}
        label={t('threads.title')}
        aria-expanded={isPanelOpen}
        onClick={isPanelOpen ? closePanel : openPanel}
      >
        <CountBadge count={threadCount} />
      </IconButton>
    </div>
  );
}
