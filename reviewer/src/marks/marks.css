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
