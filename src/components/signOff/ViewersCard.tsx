import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../../core/i18n/format';
import type { VersionView } from '../../../core/records/feedback';
import type { Version } from '../../../core/records/proofs';
import { getVersionViewsQuery } from '../../api/versionViews';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRecords } from '../../hooks/useRecords';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import ExpandableList from './ExpandableList';

interface ViewersCardProps {
  version: Version;
}

function ViewerRows({ version }: ViewersCardProps): ReactElement {
  const { t, i18n } = useTranslation(['signOff', 'common']);
  const getErrorMessage = useErrorMessage();
  const {
    data: views,
    error,
    isPaused,
  } = useRecords(getVersionViewsQuery(version.id));

  function describeView(view: VersionView): string {
    const firstTime = formatDateTime(view.firstOpenedAt, i18n.language);
    const lastTime = formatDateTime(view.lastOpenedAt, i18n.language);
    const lines = [lastTime];
    if (firstTime !== lastTime) {
      lines.push(t('viewers.firstOpened', { time: firstTime }));
    }
    if (version.pageCount > 1) {
      lines.push(
        t('viewers.openedPages', {
          opened: view.openedPageIndexes.length,
          total: version.pageCount,
        }),
      );
    }
    return lines.join('\n');
  }

  if (!views && (error || isPaused)) {
    return <ListRow title={getErrorMessage(error ?? 'offline')} />;
  }
  if (!views) {
    return <ListRow title={t('common:loading')} />;
  }
  if (views.length === 0) {
    return (
      <ListRow
        icon={EyeOff}
        title={t('viewers.empty')}
        subtitle={t('viewers.emptyHint')}
      />
    );
  }
  return (
    <ExpandableList
      items={[...views].sort((a, b) => b.lastOpenedAt - a.lastOpenedAt)}
      renderItem={view => (
        <ListRow
          key={view.id}
          icon={Eye}
          title={view.reviewerName}
          subtitle={describeView(view)}
        />
      )}
    />
  );
}

export default function ViewersCard({
  version,
}: ViewersCardProps): ReactElement {
  const { t } = useTranslation('signOff');
  return (
    <ListGroup title={t('viewers.title')} testID="viewers-card">
      <ViewerRows key={version.id} version={version} />
    </ListGroup>
  );
}
