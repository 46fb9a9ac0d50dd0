import { useId, useLayoutEffect, useRef, type ReactNode } from 'react';

interface DialogProps {
  title: string;
  onClose: () => void;
  onSubmit: () => void;
  /** Buttons that stay visible while the content scrolls. */
  actions: ReactNode;
  children: ReactNode;
}

/** A modal form that is open while mounted. */
export function Dialog({
  title,
  onClose,
  onSubmit,
  actions,
  children,
}: DialogProps): ReactNode {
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

  return (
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
        <div className="button-row">{actions}</div>
      </form>
    </dialog>
  );
}
