import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { spacing } from '../../core/theme';
import AppText from '../components/AppText';
import { commonStyles } from '../components/commonStyles';
import LegalLinks from '../components/LegalLinks';
import Logo from '../components/Logo';
import OfflineBanner from '../components/OfflineBanner';
import ScreenScrollView from '../components/ScreenScrollView';
import CodeForm from '../components/signIn/CodeForm';
import EmailForm from '../components/signIn/EmailForm';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation('app');
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        setIsCodeSent(false);
        return isCodeSent;
      },
    );
    return () => subscription.remove();
  }, [isCodeSent]);

  function showCodeForm(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={commonStyles.fill}>
      <OfflineBanner />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View style={styles.form}>
          <View style={styles.introduction}>
            <Logo size={72} />
            <AppText variant="title" align="center">
              {t(isCodeSent ? 'signIn.codeTitle' : 'signIn.title')}
            </AppText>
            <AppText color="textOnRaised" align="center">
              {isCodeSent
                ? t('signIn.codeSent', { email })
                : t('signIn.tagline')}
            </AppText>
          </View>
          {isCodeSent ? (
            <CodeForm
              email={email}
              onChangeEmail={() => setIsCodeSent(false)}
            />
          ) : (
            <EmailForm initialEmail={email} onCodeSent={showCodeForm} />
          )}
        </View>
        <LegalLinks />
      </ScreenScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 440, paddingHorizontal: spacing.xl },
  form: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  introduction: {
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.lg,
  },
});
