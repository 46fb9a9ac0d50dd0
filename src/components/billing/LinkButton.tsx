import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showErrorToast } from '../../utils/toasts';
import Button from '../Button';

interface LinkButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'icon' | 'variant'
> {
  url: string;
}

export default function LinkButton({
  url,
  ...props
}: LinkButtonProps): ReactElement {
  const { t } = useTranslation('billing');

  function openUrl(): void {
    Linking.openURL(url).catch(() => showErrorToast(t('linkFailed')));
  }

  return <Button role="link" variant="plain" onPress={openUrl} {...props} />;
}
