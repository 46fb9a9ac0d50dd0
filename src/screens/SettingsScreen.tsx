import { useNavigation } from '@react-navigation/native';
import Gem from 'lucide-react-native/icons/gem';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import LegalLinks from '../components/LegalLinks';
import ListGroup from '../components/ListGroup';
import ListRow from '../components/ListRow';
import ScreenScrollView from '../components/ScreenScrollView';
import DeleteAccountRow from '../components/settings/DeleteAccountRow';
import DisplayNameRow from '../components/settings/DisplayNameRow';
import LanguageRow from '../components/settings/LanguageRow';
import NotificationsRow from '../components/settings/NotificationsRow';
import SignOutRow from '../components/settings/SignOutRow';
import { useUser } from '../context/SessionContext';
import { usePlan } from '../hooks/billing/usePlan';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['app', 'billing']);
  const navigation = useNavigation();
  const { email } = useUser();
  const plan = usePlan();

  return (
    <ScreenScrollView>
      <ListGroup title={t('settings.account')}>
        <ListRow icon={Mail} title={t('signIn.email')} subtitle={email} />
        <DisplayNameRow />
        <ListRow
          icon={Gem}
          title={t('settings.plan')}
          subtitle={t(`billing:${plan}.name`)}
          onPress={() => navigation.navigate('Plan')}
        />
      </ListGroup>
      <ListGroup title={t('settings.preferences')}>
        <LanguageRow />
        <NotificationsRow />
      </ListGroup>
      <ListGroup>
        <SignOutRow />
        <DeleteAccountRow />
      </ListGroup>
      <LegalLinks />
    </ScreenScrollView>
  );
}
