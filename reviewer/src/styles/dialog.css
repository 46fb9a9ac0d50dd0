/* Fills the area above the on-screen keyboard; the form inside is the visible card. */
.dialog {
  top: var(--visible-top, 0);
  display: flex;
  align-items: end;
  justify-content: center;
  width: 100%;
  max-width: none;
  height: var(--visible-height, 100%);
  max-height: none;
  padding: var(--space-sm) 0 0;
  overflow: hidden;
  border: 0;
  background: none;
  color: inherit;
  &::backdrop {
    background: rgb(0 0 0 / 60%);
  }
  & > form {
    display: flex;
    flex-direction: column;
    width: 100%;
    max-height: 100%;
    padding-bottom: env(safe-area-inset-bottom);
    border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
    background: var(--color-surface);
    box-shadow: 0 0 0 1px var(--color-border);
    animation: slide-in 0.18s ease-out;
  }
  & .button-row {
    padding: var(--space-md) var(--space-xl) var(--space-lg);
  }
  @media (width >= 600px) {
    align-items: center;
    padding: var(--space-sm);
    & > form {
      width: 28rem;
      padding-bottom: var(--space-sm);
      border-radius: var(--radius-sheet);
    }
  }
}

.dialog-content {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-md);
  padding: var(--space-xl) var(--space-xl) var(--space-xs);
  overflow-y: auto;
}
