import type { ReactNode } from 'react';
import { StatusPage } from './components/StatusPage';
import { useReviewStore } from './review/reviewStore';
import { useReviewPolling } from './review/useReviewPolling';
import { useVersions } from './review/useVersionContent';
import { useViewStore } from './review/viewStore';
import { ReviewScreen } from './ReviewScreen';

export function App(): ReactNode {
  const isLinkGone = useReviewStore(review => review.isLinkGone);
  const versionId = useViewStore(view => view.versionId);
  const version = useVersions().find(({ id }) => id === versionId);
  useReviewPolling();

  if (isLinkGone) {
    return <StatusPage state="gone" />;
  }
  if (!version) {
    return <StatusPage state="preparing" />;
  }
  return <ReviewScreen version={version} />;
}
