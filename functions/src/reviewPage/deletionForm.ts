import escapeHtml from 'escape-html';
import type { ErrorCode } from '../../../core/errors';
import type { Locale } from '../../../core/i18n/locales';
import { translateError } from '../../../core/i18n/translateError';
import { getTranslator } from '../translations';

export interface DeletionFormState {
  step: 'email' | 'code' | 'deleted';
  email: string;
  errorCode?: ErrorCode;
}

const INPUT_ATTRIBUTES = {
  email: 'type="email" autocomplete="email"',
  code: 'inputmode="numeric" autocomplete="one-time-code" autofocus',
};

export function renderDeletionForm(
  locale: Locale,
  { step, email, errorCode }: DeletionFormState,
): string {
  const t = getTranslator(locale, 'reviewer');
  if (step === 'deleted') {
    return `<h2 role="status">${escapeHtml(t('deleteAccount.deleted'))}</h2>`;
  }
  const emailValue = `value="${escapeHtml(email)}"`;
  const errorMessage =
    errorCode && translateError(getTranslator(locale, 'errors'), errorCode);
  const isEmailStep = step === 'email';
  return `<form method="post">
<p>${escapeHtml(t(`deleteAccount.${step}.hint`, { email }))}</p>
${isEmailStep ? '' : `<input type="hidden" name="email" ${emailValue}>`}
<label class="field-label">${escapeHtml(t(`deleteAccount.${step}.label`))}
<input class="field" name="${step}" required ${INPUT_ATTRIBUTES[step]} ${isEmailStep ? emailValue : ''}></label>
${errorMessage ? `<div class="error-message" role="alert">${escapeHtml(errorMessage)}</div>` : ''}
<button class="button button-${isEmailStep ? 'primary' : 'danger'}">${escapeHtml(t(`deleteAccount.${step}.submit`))}</button>
${isEmailStep ? '' : `<button class="button button-secondary" name="resend" value="true" formnovalidate>${escapeHtml(t('deleteAccount.resend'))}</button>`}
</form>`;
}
