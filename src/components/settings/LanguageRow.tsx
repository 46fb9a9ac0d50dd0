import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LOCALE_NAMES, LOCALES, type Locale } from '../../../core/i18n/locales';
import { translateError } from '../../../core/i18n/translateError';
import { getErrorCode } from '../../../core/errors';
import { useUser } from '../../context/SessionContext';
import { usePreferences } from '../../hooks/session/usePreferences';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { showErrorToast } from '../../utils/toasts';
import BottomSheet from '../BottomSheet';
import ListRow from '../ListRow';
import RadioRow from '../RadioRow';

export default function LanguageRow(): ReactElement {
  const { t, i18n } = useTranslation('app');
  const { locale: savedLocale } = useUser();
  const currentLocale = useLocale();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const preferences = usePreferences({
    onError: error => {
      void i18n.changeLanguage(savedLocale);
      showErrorToast(
        translateError(
          i18n.getFixedT(savedLocale, 'errors'),
          getErrorCode(error),
        ),
      );
    },
  });

  function selectLocale(locale: Locale): void {
    setIsOpen(false);
    void i18n.changeLanguage(locale);
    preferences.mutate({ locale });
  }

  return (
    <>
      <ListRow
        icon={Globe}
        title={t('settings.language')}
        subtitle={LOCALE_NAMES[currentLocale]}
        disabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={t('settings.language')}
        onClose={() => setIsOpen(false)}
      >
        <View role="radiogroup">
          {LOCALES.map(locale => (
            <RadioRow
              key={locale}
              title={LOCALE_NAMES[locale]}
              isSelected={locale === currentLocale}
              disabled={!isOnline}
              onPress={() => selectLocale(locale)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
