import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { SubmitButton } from '../components/SubmitButton';
import { useReviewStore } from '../review/reviewStore';
import { NameField } from './NameField';
import { useNameForm } from './useNameForm';

function RenameDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['reviewer', 'common']);
  const form = useNameForm(onClose);
  return (
    <Dialog
      title={t('name.change')}
      onClose={onClose}
      onSubmit={form.submitName}
      action={
        <SubmitButton isBusy={form.isPending}>
          {t('common:actions.save')}
        </SubmitButton>
      }
    >
      <NameField form={form} />
      <p className="secondary-text">{t('name.changeHint')}</p>
    </Dialog>
  );
}

export function RenameButton(): ReactNode {
  const { t } = useTranslation('reviewer');
  const name = useReviewStore(review => review.reviewer?.displayName);
  const [isOpen, setIsOpen] = useState(false);
  if (!name) {
    return null;
  }
  const [initial] = name;
  return (
    <>
      <IconButton
        label={`${name} · ${t('name.change')}`}
        onClick={() => setIsOpen(true)}
      >
        <span className="avatar">{initial}</span>
      </IconButton>
      {isOpen && <RenameDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
