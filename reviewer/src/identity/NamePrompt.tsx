import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../components/SubmitButton';
import { NameField } from './NameField';
import { useNameForm } from './useNameForm';
import './identity.css';

/** Not modal: the artwork can be viewed and zoomed before a name is given. */
export function NamePrompt(): ReactNode {
  const { t } = useTranslation('reviewer');
  const form = useNameForm();
  return (
    <form
      className="name-prompt"
      noValidate
      onSubmit={event => {
        event.preventDefault();
        form.submitName();
      }}
    >
      <div className="name-prompt-introduction">
        <h2>{t('name.title')}</h2>
        <p className="secondary-text">{t('name.hint')}</p>
      </div>
      <NameField form={form} />
      <SubmitButton isBusy={form.isPending}>{t('name.continue')}</SubmitButton>
    </form>
  );
}
