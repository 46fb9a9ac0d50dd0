.name-prompt {
  display: grid;
  grid-area: tools;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: end;
  gap: var(--space-sm);
  padding: var(--space-lg);
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  background: var(--color-surface);
  box-shadow: 0 0 0 1px var(--color-border);
  & > .name-prompt-introduction,
  & > .error-message {
    grid-column: 1 / -1;
  }
  & > .error-message {
    order: 1;
  }
  @media (600px <= width < 960px) {
    grid-template-columns: 1fr 1fr auto;
    padding-block: var(--space-sm);
    & > .name-prompt-introduction {
      grid-column: auto;
      align-self: center;
    }
  }
  @media (width >= 960px) {
    position: absolute;
    bottom: 0;
    left: 50%;
    z-index: 1;
    width: 30rem;
    row-gap: var(--space-md);
    padding: var(--space-xl);
    border-radius: var(--radius-sheet);
    box-shadow:
      0 0 0 1px var(--color-border),
      0 12px 48px var(--color-scrim);
    translate: -50%;
  }
}

.avatar {
  display: grid;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 50%;
  background: var(--color-border);
  color: var(--color-text);
  text-transform: uppercase;
}
