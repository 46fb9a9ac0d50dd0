import type { ReactNode } from 'react';
import { ComparisonScreen } from './ComparisonScreen';
import { ConnectionBanner } from './components/ConnectionBanner';
import { Spinner } from './components/Spinner';
import { StatusPage } from './components/StatusPage';
import { useReviewStore } from './review/reviewStore';
import { useReviewPolling } from './review/useReviewPolling';
import { useVersions } from './review/useVersionContent';
import { useViewStore } from './review/viewStore';
import { ReviewScreen } from './ReviewScreen';

export function App(): ReactNode {
  const isLinkGone = useReviewStore(review => review.isLinkGone);
  const versionId = useViewStore(view => view.versionId);
  const comparison = useViewStore(view => view.comparison);
  const version = useVersions().find(({ id }) => id === versionId);
  useReviewPolling();

  if (isLinkGone) {
    return <StatusPage state="gone" />;
  }
  if (!version) {
    return (
      <StatusPage state="preparing">
        <Spinner />
        <ConnectionBanner />
      </StatusPage>
    );
  }
  if (comparison) {
    return <ComparisonScreen viewName={comparison} version={version} />;
  }
  return <ReviewScreen version={version} />;
}
