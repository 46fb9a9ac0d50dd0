.header {
  display: flex;
  grid-area: header;
  align-items: center;
  gap: var(--space-xs);
  padding: var(--space-xs) var(--space-xs) var(--space-xs) var(--space-lg);
  border-bottom: 1px solid var(--color-border);
  & .logo {
    margin-right: var(--space-md);
    @media (width < 960px) {
      display: none;
    }
  }
}

.header-title {
  flex: 1;
  min-width: 0;
  & h1 {
    font: var(--font-body-strong);
  }
}

.header-details {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
}

.status-label {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: var(--space-xs);
  font-weight: 600;
}

.version-label {
  padding: var(--space-xs) var(--space-sm);
  border-radius: var(--radius-chip);
  background: var(--color-surface-raised);
  white-space: nowrap;
}

.version-label,
.button.version-picker {
  font: var(--font-label);
}

.comparison-links {
  display: flex;
  grid-area: links;
  align-items: center;
  padding: 0 var(--space-sm);
  border-bottom: 1px solid var(--color-border);
  & > .button {
    flex: 1 1 auto;
    padding-inline: var(--space-sm);
    color: var(--color-text);
  }
  @media (width >= 600px) {
    border-left: 1px solid var(--color-border);
  }
}

.banners {
  grid-area: banners;
}

.banner {
  display: flex;
  grid-area: banners;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  padding: var(--space-sm) var(--space-lg);
  background: var(--color-surface-raised);
  font: var(--font-label);
}

.banner-warning {
  background: var(--color-warning);
  color: var(--color-background);
}

.banner-accent {
  padding-block: 0;
  background: var(--color-accent-fill);
  & > .button {
    color: inherit;
  }
}
