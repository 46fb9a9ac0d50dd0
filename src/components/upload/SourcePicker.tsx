import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PAGE_COUNT } from '../../../core/limits';
import { useServices } from '../../context/ServicesContext';
import type { UploadState } from '../../hooks/upload/useUpload';
import type { PickSource } from '../../services/device';
import { logError } from '../../utils/logError';
import AppText from '../AppText';
import Button from '../Button';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import Notice from '../Notice';

const SOURCES: { source: PickSource; icon: LucideIcon }[] = [
  { source: 'document', icon: FileText },
  { source: 'photo', icon: ImageIcon },
  { source: 'camera', icon: Camera },
];

interface SourcePickerProps {
  upload: UploadState;
}

export default function SourcePicker({
  upload,
}: SourcePickerProps): ReactElement {
  const { t } = useTranslation('app');
  const { openSystemSettings } = useServices();
  const { deniedSource, pendingSource, pickFile } = upload;

  return (
    <>
      {deniedSource && (
        <Notice
          icon={Lock}
          color="warning"
          title={t(`upload.sources.${deniedSource}.denied`)}
          message={t('upload.deniedMessage')}
        >
          <Button
            label={t('upload.openSettings')}
            variant="secondary"
            onPress={() => void openSystemSettings().catch(logError)}
          />
        </Notice>
      )}
      <ListGroup>
        {SOURCES.map(({ source, icon }) => (
          <ListRow
            key={source}
            icon={icon}
            title={t(`upload.sources.${source}.title`)}
            subtitle={t(`upload.sources.${source}.subtitle`)}
            isLoading={pendingSource === source}
            disabled={pendingSource !== null}
            onPress={() => pickFile(source)}
          />
        ))}
      </ListGroup>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('upload.limits', { maxPages: MAX_PAGE_COUNT })}
      </AppText>
    </>
  );
}
