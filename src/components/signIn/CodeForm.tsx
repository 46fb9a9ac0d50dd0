import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  signInCodeSchema,
  signInSchemas,
} from '../../../core/operations/signIn';
import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { useOperation } from '../../hooks/useOperation';
import { showSuccessToast } from '../../utils/toasts';
import Button from '../Button';
import FormTextField from '../FormTextField';

const resolver = zodResolver(
  signInSchemas.verifySignInCode.pick({ code: true }),
);

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

export default function CodeForm({
  email,
  onChangeEmail,
}: CodeFormProps): ReactElement {
  const { t } = useTranslation('app');
  const { backend } = useServices();
  const locale = useLocale();
  const isOnline = useIsOnline();
  const { control, handleSubmit, reset } = useForm({
    resolver,
    defaultValues: { code: '' },
  });
  const verification = useOperation('verifySignInCode', {
    errorDisplay: 'inline',
    onSuccess: ({ customToken }) => backend.signInWithToken(customToken),
  });
  const codeRequest = useOperation('requestSignInCode', {
    onSuccess: () => {
      reset();
      verification.reset();
      showSuccessToast(t('signIn.codeResent'));
    },
  });

  function submitForm(): void {
    if (!verification.isPending) {
      void handleSubmit(({ code }) =>
        verification.mutate({ email, code, locale }),
      )();
    }
  }

  function submitIfComplete(code: string): void {
    if (signInCodeSchema.safeParse(code).success) {
      submitForm();
    }
  }

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label={t('signIn.code')}
        error={verification.error}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={submitIfComplete}
        onSubmitEditing={submitForm}
        style={styles.codeInput}
      />
      <Button
        label={t('signIn.submit')}
        isLoading={verification.isPending}
        disabled={!isOnline}
        onPress={submitForm}
      />
      <View>
        <Button
          label={t('signIn.resend')}
          variant="plain"
          isLoading={codeRequest.isPending}
          disabled={!isOnline}
          onPress={() => codeRequest.mutate({ email, locale })}
        />
        <Button
          label={t('signIn.changeEmail')}
          variant="plain"
          onPress={onChangeEmail}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  codeInput: {
    fontSize: 24,
    fontWeight: '600',
    letterSpacing: 8,
    textAlign: 'center',
  },
});
