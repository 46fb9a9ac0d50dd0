import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isOfficeKind } from '../../../core/fileKinds';
import { formatMegabytes } from '../../../core/i18n/format';
import type { ProofFile, Version } from '../../../core/records/proofs';
import { useUser } from '../../context/SessionContext';
import { usePages } from '../../hooks/useProof';
import AppText from '../AppText';
import DecisionCard from '../decisions/DecisionCard';
import ListGroup from '../ListGroup';
import Notice from '../Notice';
import QueryFallback from '../QueryFallback';
import DisplayNameRow from '../settings/DisplayNameRow';
import PrintCheckCard from '../signOff/PrintCheckCard';
import ViewersCard from '../signOff/ViewersCard';
import PageGallery from './PageGallery';
import VersionActions from './VersionActions';

interface ReadyVersionProps {
  file: ProofFile;
  version: Version;
}

export default function ReadyVersion({
  file,
  version,
}: ReadyVersionProps): ReactElement {
  const { t, i18n } = useTranslation('app');
  const { displayName } = useUser();
  const pagesQuery = usePages(version.id);
  const pages = pagesQuery.data ?? [];
  const format = version.kind?.toUpperCase();
  const summary = [
    t('fileDetail.ready'),
    t('fileDetail.pageCount', { count: version.pageCount }),
    format,
    t('megabytes', { size: formatMegabytes(version.sizeBytes, i18n.language) }),
  ].join(' · ');

  return (
    <>
      {pages.length > 0 ? (
        <PageGallery key={version.id} pages={pages} />
      ) : (
        <QueryFallback queries={[pagesQuery]} />
      )}
      <AppText variant="label" color="textSecondary" align="center">
        {summary}
      </AppText>
      {isOfficeKind(version.kind) && (
        <Notice icon={Info} message={t('fileDetail.converted', { format })} />
      )}
      {displayName === '' && (
        <ListGroup>
          <DisplayNameRow />
        </ListGroup>
      )}
      <DecisionCard file={file} version={version} />
      <VersionActions file={file} version={version} />
      <ViewersCard version={version} />
      {pages.length > 0 && <PrintCheckCard version={version} pages={pages} />}
    </>
  );
}
