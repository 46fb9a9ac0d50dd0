.compare-top-bar {
  display: flex;
  grid-area: title;
  align-items: center;
  gap: var(--space-xs);
  padding: var(--space-xs) var(--space-sm);
}

.compare-progress {
  display: flex;
  flex-basis: 100%;
  align-items: center;
  gap: var(--space-sm);
}

/* The outline and number are outside the region, so they never hide the change. */
.change-region {
  position: absolute;
  pointer-events: none;
  &::before {
    content: '';
    position: absolute;
    inset: -3px;
    border: 1.5px solid var(--color-diff-highlight);
    border-radius: 0 4px 4px;
  }
  &[data-selected='true']::before {
    border-width: 3px;
  }
  &[data-number]::after {
    content: attr(data-number);
    position: absolute;
    top: -21px;
    left: -3px;
    width: 18px;
    border-radius: 4px 4px 0 0;
    background: var(--color-diff-highlight);
    color: var(--color-background);
    font: var(--font-caption);
    font-weight: 700;
    line-height: 18px;
    text-align: center;
    white-space: nowrap;
  }
}
