.fix-check {
  flex: 1;
  padding: var(--space-sm) max(var(--space-lg), 50% - 22.5rem) var(--space-xl);
  overflow-y: auto;
  border-top: 1px solid var(--color-border);
  & > section {
    padding-block: var(--space-md);
  }
}

.fix-check-card {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  margin-top: var(--space-md);
  padding: var(--space-lg);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  overflow-wrap: anywhere;
  & > header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: var(--space-sm);
    font: var(--font-label);
  }
}

.fix-check-location {
  flex-grow: 1;
  color: var(--color-text-on-raised);
}

.fix-check-outcome {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  padding: 3px var(--space-sm);
  border-radius: var(--radius-chip);
  background: color-mix(in srgb, currentcolor 18%, transparent);
  & > span {
    color: var(--color-text);
  }
}

.fix-check-comment {
  white-space: pre-wrap;
}

.crop-row {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: var(--space-sm);
}

.crop {
  position: relative;
  display: grid;
  place-items: center;
  margin-bottom: var(--space-xs);
  overflow: hidden;
  background: var(--color-background);
  text-align: center;
}

.cropped-page {
  position: absolute;
}
