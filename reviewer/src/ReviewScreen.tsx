import type { ReactNode } from 'react';
import type { ReviewVersion } from '../../core/records/review';
import { DecisionBar } from './decisions/DecisionBar';
import { Banners } from './header/Banners';
import { ComparisonLinks } from './header/ComparisonLinks';
import { Header } from './header/Header';
import { NamePrompt } from './identity/NamePrompt';
import { useRecordVersionView } from './review/openedPages';
import { usePermissions } from './review/usePermissions';
import { useViewStore } from './review/viewStore';
import { Stage } from './stage/Stage';
import { Toolbar } from './stage/Toolbar';
import { useKeyboardShortcuts } from './stage/useKeyboardShortcuts';
import { ThreadPanel } from './threads/ThreadPanel';
import { useThreads } from './threads/useThreads';

export function ReviewScreen({
  version,
}: {
  version: ReviewVersion;
}): ReactNode {
  const panel = useViewStore(view => view.panel);
  const permissions = usePermissions(version.id);
  const threads = useThreads(version.id);
  useRecordVersionView(version.id);
  useKeyboardShortcuts();

  const hasName = permissions.author !== null;
  const canComment = hasName && permissions.isLatestVersion;
  return (
    <main className="review" data-panel={panel} data-has-name={hasName}>
      <Header version={version} />
      <ComparisonLinks versionId={version.id} />
      <Banners />
      <DecisionBar version={version} permissions={permissions} />
      {hasName ? (
        <Toolbar canComment={canComment} threadCount={threads.length} />
      ) : (
        <NamePrompt />
      )}
      <Stage version={version} threads={threads} canComment={canComment} />
      <ThreadPanel
        versionId={version.id}
        threads={threads}
        permissions={permissions}
        canComment={canComment}
      />
    </main>
  );
}
