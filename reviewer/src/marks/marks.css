.mark-strokes {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  overflow: visible;
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
  pointer-events: none;
  & svg {
    overflow: visible;
  }
  & path {
    vector-effect: non-scaling-stroke;
  }
}

/* A teardrop whose square corner is the anchor. */
.pin {
  flex: none;
  min-width: var(--size-pin);
  height: var(--size-pin);
  padding: 0 2px;
  border-radius: 13px 13px 13px 0;
  color: var(--color-background);
  font-size: 13px;
  font-weight: 700;
  line-height: var(--size-pin);
  text-align: center;
  white-space: nowrap;
  &[data-whole-file='true'] {
    border-radius: 13px;
    background: var(--color-text-on-raised);
  }
}

.page-pin {
  position: absolute;
  margin-top: calc(-1 * var(--size-pin));
  border: 2px solid var(--color-paper);
  line-height: calc(var(--size-pin) - 4px);
  &[aria-current='true'],
  &:focus-visible {
    z-index: 1;
    outline: none;
    box-shadow: 0 0 0 3px var(--color-accent);
  }
  &[data-resolved='true'] {
    background: var(--color-text-on-raised) !important;
  }
  [data-drawing='true'] & {
    pointer-events: none;
  }
  @media (pointer: coarse) {
    &::after {
      content: '';
      position: absolute;
      inset: -11px;
    }
  }
}

.mark-strokes > [data-resolved='true'] {
  stroke-opacity: 0.4;
}

.drawing-layer {
  position: absolute;
  inset: 0;
  pointer-events: none;
}

.keyboard-cursor {
  position: absolute;
  display: none;
  width: 21px;
  height: 21px;
  border: 2px solid var(--color-paper);
  border-radius: 50%;
  background: radial-gradient(
    var(--color-paper) 1.5px,
    var(--color-background) 2px 3px,
    transparent 3.5px
  );
  box-shadow: 0 0 0 2px var(--color-background);
  translate: -50% -50%;
  .viewport:focus-visible & {
    display: block;
  }
}

.mark-layer {
  position: absolute;
  inset: 0;
  &[data-suspended='true'] {
    content-visibility: hidden;
    opacity: 0;
  }
}

.mark-canvas {
  transform-origin: 0 0;
  will-change: transform;
}
