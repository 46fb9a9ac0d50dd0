.header {
  display: flex;
  grid-area: header;
  min-height: 56px;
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

.status-label {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: var(--space-xs);
  font-weight: 600;
}

.version-label {
  display: flex;
  align-items: center;
  column-gap: var(--space-md);
  padding-inline: var(--space-xs);
  font: var(--font-label);
  white-space: nowrap;
  @media (width < 600px) {
    flex-direction: column;
    align-items: end;
  }
}

.button.version-picker {
  padding-inline: var(--space-xs);
  background: var(--color-surface);
  @media (width >= 600px) {
    padding-inline: var(--space-sm);
  }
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
  color: var(--color-warning);
}

.banner-notice {
  padding-block: 0;
  & > svg {
    color: var(--color-accent);
  }
}
