.compare-view {
  display: grid;
  flex: 1;
  grid-template:
    'title' auto 'controls' auto 'notice' auto 'stage' minmax(0, 1fr)
    'pages' auto 'stepper' auto / minmax(0, 1fr);
  min-height: 0;
  & > .empty-state {
    grid-area: stage;
  }
  & > .thumbnails {
    padding-top: var(--space-xs);
  }
  @media (width >= 600px) {
    grid-template:
      'title title controls' auto 'notice notice notice' auto 'pages stage stage' minmax(
        0,
        1fr
      )
      'stepper stepper stepper' auto / auto minmax(0, 1fr) auto;
  }
}

.compare-controls {
  display: flex;
  flex-wrap: wrap;
  grid-area: controls;
  gap: var(--space-sm);
  padding: 0 var(--space-lg) var(--space-sm);
  & > * {
    flex: 1 1 auto;
  }
  @media (width >= 600px) {
    padding-top: var(--space-sm);
  }
}

.compare-pair {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  & > .select {
    flex: 1;
  }
  & > svg {
    color: var(--color-text-secondary);
  }
}

.compare-notice {
  display: flex;
  grid-area: notice;
  align-items: center;
  gap: var(--space-sm);
  padding: 0 var(--space-lg) var(--space-sm);
  color: var(--color-text-on-raised);
  font: var(--font-caption);
  & > svg {
    flex: none;
    color: var(--color-warning);
  }
}

.compare-stage {
  position: relative;
  display: grid;
  grid-area: stage;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-rows: minmax(0, 1fr);
  gap: 1px;
  border-block: 1px solid var(--color-border);
  background: var(--color-border);
  @media (width >= 560px) {
    grid-auto-flow: column;
  }
  &[data-mode='highlight'] > .compare-pane {
    grid-area: 1 / 1;
    &:first-child {
      z-index: 1;
    }
  }
  & > .compare-flip {
    position: absolute;
    top: var(--space-sm);
    right: var(--space-sm);
    z-index: 2;
  }
}

.compare-pane {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  background: var(--color-background);
  isolation: isolate;
  &[data-visible='false'] {
    visibility: hidden;
  }
}

.compare-pane-label {
  position: absolute;
  bottom: var(--space-sm);
  left: var(--space-sm);
  padding: var(--space-xs) var(--space-sm);
  border-radius: var(--radius-chip);
  background: var(--color-surface-raised);
  font: var(--font-label);
  pointer-events: none;
}

.badge.page-status {
  display: flex;
  padding: 3px;
  color: var(--color-background);
}

.change-stepper {
  display: flex;
  flex-wrap: wrap;
  grid-area: stepper;
  align-items: center;
  column-gap: var(--space-xs);
  min-height: 60px;
  padding: var(--space-sm) max(var(--space-lg), 50% - 20rem);
  background: var(--color-surface);
}

.change-summary {
  flex: 1;
  & > p {
    color: var(--color-text-on-raised);
    font: var(--font-caption);
  }
}
