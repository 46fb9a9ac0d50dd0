import { MessageSquare } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PermissionContext } from '../../../core/threads/permissions';
import {
  filterThreads,
  findThread,
  type Thread,
} from '../../../core/threads/threads';
import { DecisionLog } from '../decisions/DecisionLog';
import { useVersionPages } from '../review/useVersionContent';
import { useViewStore } from '../review/viewStore';
import { DraftComposer } from './DraftComposer';
import { PanelHeader } from './PanelHeader';
import { ThreadCard } from './ThreadCard';
import './panel.css';

interface ThreadPanelProps {
  versionId: string;
  threads: Thread[];
  permissions: PermissionContext;
  canComment: boolean;
}

/** Unlike the thread's id, this is the same before and after the server stores it. */
function getThreadKey({ comments: [root] }: Thread): string {
  return `${root.authorId}:${root.clientId}`;
}

export function ThreadPanel({
  versionId,
  threads,
  permissions,
  canComment,
}: ThreadPanelProps): ReactNode {
  const { t } = useTranslation('viewer');
  const filter = useViewStore(view => view.threadFilter);
  const selectedThreadId = useViewStore(view => view.selectedThreadId);
  const isLoaded = useVersionPages(versionId).length > 0;

  const selectedThread = findThread(threads, selectedThreadId);
  const visibleThreads = filterThreads(threads, filter);
  return (
    <section className="panel" aria-label={t('threads.title')}>
      <PanelHeader />
      <div key={versionId} className="panel-content" tabIndex={0}>
        <DecisionLog versionId={versionId} />
        {isLoaded && visibleThreads.length === 0 && (
          <div className="empty-state">
            <MessageSquare size={28} />
            <strong>{t(`threads.empty.${filter}`)}</strong>
            {canComment && filter !== 'resolved' && (
              <p>{t('threads.emptyHint')}</p>
            )}
          </div>
        )}
        {visibleThreads.map(thread => (
          <ThreadCard
            key={getThreadKey(thread)}
            thread={thread}
            isSelected={thread === selectedThread}
            permissions={permissions}
          />
        ))}
      </div>
      {canComment && <DraftComposer versionId={versionId} />}
    </section>
  );
}
