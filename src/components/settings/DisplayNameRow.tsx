import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/SessionContext';
import { usePreferences } from '../../hooks/session/usePreferences';
import { useIsOnline } from '../../hooks/useIsOnline';
import ListRow from '../ListRow';
import TextEditSheet from '../TextEditSheet';

export default function DisplayNameRow(): ReactElement {
  const { t } = useTranslation('app');
  const { displayName } = useUser();
  const isOnline = useIsOnline();
  const [isEditing, setIsEditing] = useState(false);
  const preferences = usePreferences({ onSuccess: () => setIsEditing(false) });

  return (
    <>
      <ListRow
        icon={UserRound}
        title={t(
          displayName ? 'settings.displayName' : 'settings.addDisplayName',
        )}
        subtitle={displayName || t('settings.displayNameHint')}
        disabled={!isOnline}
        onPress={() => setIsEditing(true)}
      />
      <TextEditSheet
        isVisible={isEditing}
        title={t('settings.displayName')}
        field="displayName"
        label={t('settings.displayNameLabel')}
        hint={t('settings.displayNameHint')}
        savedText={displayName}
        isSaving={preferences.isPending}
        error={preferences.error}
        onSave={text => preferences.mutate({ displayName: text })}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
