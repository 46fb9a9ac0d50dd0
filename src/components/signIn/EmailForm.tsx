import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { signInSchemas } from '../../../core/operations/signIn';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { useOperation } from '../../hooks/useOperation';
import AppText from '../AppText';
import Button from '../Button';
import FormTextField from '../FormTextField';

const resolver = zodResolver(
  signInSchemas.requestSignInCode.pick({ email: true }),
);

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export default function EmailForm({
  initialEmail,
  onCodeSent,
}: EmailFormProps): ReactElement {
  const { t } = useTranslation('app');
  const locale = useLocale();
  const isOnline = useIsOnline();
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { email: initialEmail },
  });
  const codeRequest = useOperation('requestSignInCode', {
    errorDisplay: 'inline',
    onSuccess: (_result, { email }) => onCodeSent(email),
  });

  function submitForm(): void {
    if (!codeRequest.isPending) {
      void handleSubmit(({ email }) => codeRequest.mutate({ email, locale }))();
    }
  }

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        error={codeRequest.error}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('signIn.sendCode')}
        isLoading={codeRequest.isPending}
        disabled={!isOnline}
        onPress={submitForm}
      />
      <AppText variant="label" color="textSecondary" align="center">
        {t('signIn.hint')}
      </AppText>
    </>
  );
}
