import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCoarsePointer } from '../browser/hasCoarsePointer';
import { ErrorMessage } from '../components/ErrorMessage';
import type { NameForm } from './useNameForm';

export function NameField({ form }: { form: NameForm }): ReactNode {
  const { t } = useTranslation('reviewer');
  const errorId = useId();
  return (
    <>
      <label className="field-label">
        {t('name.label')}
        <input
          className="field"
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="done"
          required
          autoFocus={!hasCoarsePointer()}
          aria-invalid={form.errorCode !== null}
          aria-describedby={errorId}
          value={form.name}
          onChange={event => form.setName(event.target.value)}
        />
      </label>
      <ErrorMessage id={errorId} code={form.errorCode} />
    </>
  );
}
