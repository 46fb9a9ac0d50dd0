body {
  margin: 0;
  background: var(--color-background);
  color: var(--color-text);
  font: var(--font-body);
}
