import { useId, useLayoutEffect, useRef, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

interface DialogProps {
  title: string;
  onClose: () => void;
  onSubmit: () => void;
  /** The button beside Cancel. */
  action: ReactNode;
  children: ReactNode;
}

/** A modal form that is open while mounted. */
export function Dialog({
  title,
  onClose,
  onSubmit,
  action,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const titleId = useId();
  const dialogRef = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current!;
    dialog.showModal();
    // Only a required field opens a phone's keyboard; otherwise the title has focus.
    dialog.querySelector<HTMLElement>('[required]')?.focus();
    // Closing before removal returns focus to the opener.
    return () => dialog.close();
  }, []);

  return createPortal(
    <dialog
      ref={dialogRef}
      className="dialog"
      aria-labelledby={titleId}
      onClose={onClose}
    >
      <form
        noValidate
        onSubmit={event => {
          event.preventDefault();
          onSubmit();
        }}
      >
        <div className="dialog-content">
          <h2 id={titleId} tabIndex={-1}>
            {title}
          </h2>
          {children}
        </div>
        <div className="button-row">
          <Button onClick={onClose}>{t('actions.cancel')}</Button>
          {action}
        </div>
      </form>
    </dialog>,
    document.body,
  );
}
