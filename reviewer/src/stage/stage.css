.tool-hint {
  top: var(--space-md);
  left: 50%;
  width: max-content;
  max-width: 90%;
  padding: var(--space-sm) var(--space-md);
  font: var(--font-label);
  pointer-events: none;
  translate: -50%;
  .stage:has(.viewport:focus-visible) & {
    display: none;
  }
}

.page-stepper {
  bottom: var(--space-md);
  left: var(--space-md);
  font: var(--font-label);
  font-variant-numeric: tabular-nums;
}

.page-position {
  display: none;
}

/* Touch devices swipe, so the caption shows the position instead. */
@media (pointer: coarse), (width < 600px) {
  .page-stepper {
    display: none;
  }
  .page-position {
    display: inline;
  }
}

.page-caption {
  display: flex;
  flex-wrap: wrap;
  grid-area: caption;
  align-items: center;
  justify-content: center;
  column-gap: var(--space-sm);
  padding: 0 var(--space-sm) var(--space-xs);
  text-align: center;
  & > strong {
    color: var(--color-text-on-raised);
  }
}

.thumbnails {
  --thumbnail-size: 40px;
  display: flex;
  grid-area: pages;
  min-height: 0;
  padding: 0 var(--space-sm) var(--space-xs);
  overflow: auto;
  scroll-padding: var(--size-target);
  scrollbar-width: thin;
  @media (width < 600px) {
    & > :first-child {
      margin-left: auto;
    }
    & > :last-child {
      margin-right: auto;
    }
  }
  @media (width >= 600px) {
    flex-direction: column;
    gap: var(--space-xs);
    padding: var(--space-sm);
    border-right: 1px solid var(--color-border);
  }
  @media (width >= 1100px) {
    --thumbnail-size: 96px;
  }
}

.thumbnail {
  display: grid;
  flex: none;
  grid-template: var(--thumbnail-size) auto / var(--thumbnail-size);
  place-items: center;
  gap: 2px;
  padding: var(--space-xs) var(--space-xs) 0;
  border-radius: var(--radius-chip);
  color: var(--color-text-secondary);
  font: var(--font-caption);
  &[aria-current='page'] {
    color: var(--color-text);
    & > .thumbnail-image {
      outline: 2px solid var(--color-accent);
      outline-offset: 1px;
    }
  }
  @media (hover: hover) {
    &:hover {
      background: var(--color-surface);
    }
  }
  @media (width >= 1100px) {
    gap: 6px;
    padding: var(--space-sm) var(--space-sm) var(--space-xs);
  }
}

.thumbnail-image {
  position: relative;
  height: 100%;
  background: var(--color-surface-raised);
  outline: 1px solid var(--color-border);
  &[data-landscape='true'] {
    width: 100%;
    height: auto;
  }
  & > .badge {
    top: -4px;
    right: -7px;
  }
}
