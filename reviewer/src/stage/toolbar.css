.toolbar {
  position: relative;
  z-index: 1;
  display: flex;
  grid-area: tools;
  align-items: center;
  justify-content: space-evenly;
  padding: var(--space-xs);
  border-top: 1px solid var(--color-border);
  background: var(--color-surface);
  & .mark-tool[aria-pressed='true'] {
    background: var(--color-text);
    color: var(--color-background);
  }
  @media (width < 960px) {
    & .move-tool {
      display: none;
    }
  }
  @media (width >= 960px) {
    place-self: end center;
    gap: var(--space-xs);
    border: 0;
    border-radius: calc(var(--radius-control) + var(--space-xs));
    box-shadow: 0 0 0 1px var(--color-border);
  }
  @media (width < 960px) {
    & .mark-tool {
      flex-direction: column;
      gap: 0;
      padding-inline: 2px;
      font-size: 11px;
      line-height: 16px;
    }
  }
  @media (width < 375px), (600px <= width < 720px), (960px <= width < 1200px) {
    & .tool-label {
      display: none;
    }
  }
  @media (width >= 1200px) {
    & .mark-tool {
      padding: 0 var(--space-md);
    }
  }
}

.color-options {
  bottom: calc(100% + var(--space-sm));
  right: var(--space-sm);
  padding: var(--space-xs);
}
