.zoomable-page {
  position: relative;
  flex: 1;
  width: 100%;
  height: 100%;
  min-width: 0;
  min-height: 0;
}

.viewport {
  position: absolute;
  inset: 0;
  contain: strict;
  cursor: grab;
  touch-action: none;
  -webkit-user-select: none;
  user-select: none;
  -webkit-touch-callout: none;
  &:active {
    cursor: grabbing;
  }
  &[data-drawing='true'] {
    cursor: crosshair;
  }
}

.page-frame {
  position: absolute;
  contain: layout size;
  outline: 1px solid var(--color-border);
  cursor: inherit;
}

.image-layer,
.tile-layer {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  pointer-events: none;
}

.tile-layer {
  container-type: size;
}

.page-loading {
  position: absolute;
  top: var(--space-md);
  right: var(--space-md);
  display: flex;
  padding: var(--space-sm);
  border-radius: 50%;
  background: var(--color-scrim);
  animation: fade-in 0.2s 0.4s both;
}

.page-error {
  top: 50%;
  left: 50%;
  flex-direction: column;
  gap: var(--space-md);
  padding: var(--space-lg);
  text-align: center;
  translate: -50% -50%;
}

.zoom-controls {
  right: var(--space-md);
  bottom: var(--space-md);
  @media (pointer: coarse) {
    &.floating {
      display: none;
    }
  }
}

.keyboard-instructions {
  position: absolute;
  inset: 0 0 auto;
  z-index: 1;
  display: none;
  padding: var(--space-sm) var(--space-lg);
  background: var(--color-surface-raised);
  font: var(--font-label);
  text-align: center;
  pointer-events: none;
  .viewport:focus-visible + & {
    display: block;
  }
}

.tile-failure.banner {
  position: absolute;
  inset: 0 0 auto;
  background: var(--color-surface);
}
