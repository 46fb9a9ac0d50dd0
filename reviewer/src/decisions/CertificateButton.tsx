import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { matchLocale } from '../../../core/i18n/locales';
import { callOperation, RENDER_TIMEOUT_MS } from '../api/callOperation';
import { RequestError } from '../components/ErrorMessage';
import { SubmitButton } from '../components/SubmitButton';

export function CertificateButton({
  versionId,
}: {
  versionId: string;
}): ReactNode {
  const { t, i18n } = useTranslation('reviewer');
  const input = { versionId, locale: matchLocale([i18n.language]) };
  const { mutate, isPending, error } = useMutation({
    mutationFn: () =>
      callOperation('exportCertificate', input, RENDER_TIMEOUT_MS),
    // The response is an attachment, so the page stays open.
    onSuccess: ({ url }) => location.assign(url),
  });

  return (
    <>
      <SubmitButton
        variant="secondary"
        className="certificate-button"
        icon={Download}
        aria-label={t('decision.downloadCertificate')}
        isBusy={isPending}
        onClick={() => mutate()}
      >
        {t('decision.certificate')}
      </SubmitButton>
      <RequestError error={error} />
    </>
  );
}
