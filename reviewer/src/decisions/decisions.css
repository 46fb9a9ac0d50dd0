.decision-bar {
  display: flex;
  flex-wrap: wrap;
  grid-area: decision;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-sm) var(--space-md);
  border-top: 1px solid var(--color-border);
  background: var(--color-surface);
  & > * {
    flex: 1 1 100%;
    min-width: 0;
  }
  & > .button {
    flex: 1;
    min-width: fit-content;
  }
  &:has(.certificate-button) > .button {
    font: var(--font-label);
  }
  & > .decision-summary {
    flex-basis: 100%;
    min-width: 0;
    margin-block: calc(-1 * var(--space-sm));
  }
  @media (width >= 960px) {
    padding: var(--space-lg);
    border-top: 0;
    border-left: 1px solid var(--color-border);
    row-gap: var(--space-md);
  }
}

.decision-question {
  font: var(--font-body-strong);
  @media (width < 960px) {
    display: none;
  }
}

.reject-button > svg {
  color: var(--color-danger);
}

.decision-recorded {
  display: flex;
  align-items: center;
  gap: var(--space-md);
}

.decision-log {
  display: grid;
  gap: var(--space-md);
  padding: var(--space-md);
  border-radius: var(--radius-card);
  background: var(--color-background);
  font-size: 0.875rem;
  line-height: 1.25rem;
  & > li {
    display: grid;
    grid-template-columns: auto minmax(0, 1fr);
    gap: var(--space-sm);
  }
  & > [data-superseded='true'] {
    color: var(--color-text-secondary);
    & > svg {
      stroke: currentcolor;
    }
  }
}

.statement {
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-card);
  background: var(--color-surface-raised);
}

.statement-author {
  margin-top: var(--space-xs);
  color: var(--color-text-on-raised);
  font: var(--font-label);
}

.reminder {
  display: flex;
  gap: var(--space-sm);
  font: var(--font-label);
  & > svg {
    color: var(--color-warning);
  }
}
