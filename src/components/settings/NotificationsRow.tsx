import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { colors } from '../../../core/theme';
import { useUser } from '../../context/SessionContext';
import { usePreferences } from '../../hooks/session/usePreferences';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { showErrorToast } from '../../utils/toasts';
import ListRow from '../ListRow';

export default function NotificationsRow(): ReactElement {
  const { t } = useTranslation('app');
  const user = useUser();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const preferences = usePreferences({
    onError: error => showErrorToast(getErrorMessage(error)),
  });
  const { notificationsEnabled } = preferences.isPending
    ? preferences.variables
    : user;

  return (
    <ListRow
      icon={Bell}
      title={t('settings.notifications')}
      subtitle={t('settings.notificationsHint')}
      trailing={
        <Switch
          aria-label={t('settings.notifications')}
          value={notificationsEnabled}
          disabled={!isOnline}
          trackColor={{ false: colors.textSecondary, true: colors.accent }}
          thumbColor={colors.text}
          onValueChange={value =>
            preferences.mutate({ notificationsEnabled: value })
          }
        />
      }
    />
  );
}
