.panel {
  position: relative;
  display: flex;
  flex-direction: column;
  grid-area: panel;
  min-height: 0;
  background: var(--color-surface);
  @media (width < 600px) {
    max-height: 46cqh;
    border-top: 1px solid var(--color-border);
    @container review (height < 460px) {
      max-height: 80cqh;
    }
    /* A selected thread has its own reply field. */
    &:has(.thread[aria-current='true']) .draft-composer {
      display: none;
    }
    [data-panel='composer'] > &:has(.draft-mark-summary) {
      & .panel-header {
        position: absolute;
        right: 0;
      }
      & .draft-composer {
        padding-top: 0;
        border: 0;
      }
      & .draft-mark-summary {
        margin-right: var(--size-target);
      }
    }
  }
  @media (width >= 600px) {
    border-left: 1px solid var(--color-border);
  }
  @media (width >= 960px) {
    padding-top: var(--space-xs);
    border-top: 1px solid var(--color-border);
  }
}

.panel-header {
  display: flex;
  align-items: center;
  justify-content: end;
  padding: 0 var(--space-sm) 0 var(--space-lg);
  & > h2 {
    flex: 1;
    font: var(--font-body-strong);
  }
  & > .select {
    padding-inline: var(--space-sm);
  }
}

.panel-content {
  display: flex;
  flex: 1 1 auto;
  flex-direction: column;
  gap: var(--space-sm);
  min-height: 0;
  padding: var(--space-xs) var(--space-md) var(--space-md);
  overflow-y: auto;
  contain: content;
  overscroll-behavior: contain;
}

.draft-composer {
  padding: var(--space-sm) var(--space-md);
  border-top: 1px solid var(--color-border);
  @media (width >= 960px) {
    padding: var(--space-md);
  }
}

.draft-mark-summary {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  font: var(--font-label);
  & > .truncated {
    flex: 1;
  }
}

.composer {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: end;
  gap: var(--space-sm);
}
