.button {
  position: relative;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--size-target);
  padding: var(--space-xs) var(--space-md);
  border-radius: var(--radius-control);
  font: var(--font-body-strong);
  &:disabled,
  &.icon-button[aria-disabled='true'] {
    opacity: 0.4;
    pointer-events: none;
  }
  @media (hover: hover) {
    &:hover {
      box-shadow: inset 0 0 0 100px rgb(255 255 255 / 7%);
    }
  }
  &:active {
    opacity: 0.7;
  }
}

.button-primary {
  background: var(--color-accent-fill);
}

.button-secondary {
  background: var(--color-surface-raised);
}

.button-danger {
  background: var(--color-danger);
  color: var(--color-background);
}

.button-text {
  color: var(--color-accent);
}

.button-ghost {
  color: var(--color-text-on-raised);
  font: var(--font-label);
  &[aria-pressed='true'],
  &[aria-expanded='true'] {
    background: var(--color-border);
    color: var(--color-text);
  }
}

.icon-button {
  flex: none;
  min-width: var(--size-target);
  padding: 0;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
  & > * {
    flex: 1;
  }
}

.segmented {
  display: flex;
  border-radius: var(--radius-control);
  background: var(--color-surface);
  & > .button {
    flex: 1 1 auto;
    background: none;
    color: var(--color-text-on-raised);
    font: var(--font-label);
  }
  & > [aria-pressed='true'] {
    background: var(--color-border);
    color: var(--color-text);
  }
}

.select {
  flex: none;
  & > span {
    display: flex;
    align-items: center;
    gap: var(--space-xs);
    white-space: nowrap;
  }
  & > select {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    appearance: none;
    font: var(--font-body);
    opacity: 0;
    cursor: pointer;
  }
  &:has(:focus-visible) {
    outline: 2px solid var(--color-text);
    outline-offset: -2px;
  }
}

.field-label {
  display: flex;
  flex-direction: column;
  gap: var(--space-xs);
  color: var(--color-text-on-raised);
  font: var(--font-label);
}

/* At least 16 px: iOS zooms the page when a smaller field gets the focus. */
.field,
.growing-field::after {
  width: 100%;
  min-height: var(--size-target);
  padding: 10px var(--space-md);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
  background: var(--color-background);
  color: var(--color-text);
  font: var(--font-body);
  resize: none;
}

.field {
  &::placeholder {
    overflow: hidden;
    color: var(--color-text-secondary);
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  &:focus-visible {
    outline-color: var(--color-accent);
  }
  &[aria-invalid='true'] {
    border-color: var(--color-danger);
    outline-color: var(--color-danger);
  }
}

/* An invisible copy of the text sets the height of the textarea in the same cell. */
.growing-field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  & > .field,
  &::after {
    grid-area: 1 / 1;
    max-height: 7rem;
  }
  &::after {
    content: attr(data-text) ' ';
    overflow: hidden;
    visibility: hidden;
    white-space: pre-wrap;
  }
}

.badge {
  position: absolute;
  top: 2px;
  right: 0;
  min-width: 18px;
  padding: 1px 5px;
  border-radius: 9px;
  background: var(--color-accent-fill);
  color: var(--color-text);
  font: var(--font-caption);
  font-weight: 600;
}

.badge::after {
  content: attr(data-count);
}

.swatch {
  flex: none;
  width: 18px;
  height: 18px;
  border-radius: 50%;
  background: currentcolor;
  forced-color-adjust: none;
}
