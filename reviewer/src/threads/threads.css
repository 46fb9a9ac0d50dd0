.thread {
  flex: none;
  padding: 0 var(--space-md) var(--space-md);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);

  scroll-margin: var(--space-md);
  &[aria-current='true'] {
    border-color: var(--color-accent);
  }

  & > .composer,
  & > .comment + .comment {
    margin-top: var(--space-md);
  }
}

.thread-header {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  width: 100%;
  min-height: var(--size-target);
  font: var(--font-label);
  text-align: start;
}

.thread-location {
  flex: 1;
  color: var(--color-text-on-raised);
}

.thread-resolved {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  color: var(--color-success);
}

.thread-reply-hint {
  color: var(--color-accent);
}

.comment {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 2px;
  font-size: 0.9375rem;
  & + & {
    padding-left: var(--space-md);
    border-left: 2px solid var(--color-border);
  }
}

.comment-header {
  display: flex;
  align-items: center;
  font: var(--font-label);
  & > div {
    flex: 1;
    min-width: 0;
  }
  & strong {
    margin-right: var(--space-xs);
  }
  & .caption {
    display: inline-block;
  }
  & > .button {
    margin-block: calc(-1 * var(--space-sm));
  }
}
