/* The server defines the --color, --space, --radius, --size and --font variables from core/theme.ts. */

*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}

html {
  color-scheme: dark;
  overscroll-behavior: none;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

body {
  background: var(--color-background);
  color: var(--color-text);
  font: var(--font-body);
  overflow-wrap: break-word;
  scrollbar-color: var(--color-border) transparent;
}

h1,
h2 {
  font: var(--font-section);
}

strong {
  font-weight: 600;
}

svg {
  flex: none;
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
  touch-action: manipulation;
}

:focus-visible {
  outline: 2px solid var(--color-text);
  outline-offset: -2px;
}

[tabindex='-1']:focus-visible {
  outline: none;
}

.logo {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.caption {
  color: var(--color-text-secondary);
  font: var(--font-caption);
}

.secondary-text {
  color: var(--color-text-on-raised);
  font: var(--font-label);
  font-weight: 400;
}

.user-text {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.truncated {
  min-width: 0;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.error-message {
  color: var(--color-danger);
  font: var(--font-label);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
}

.checkerboard {
  background: repeating-conic-gradient(
      var(--color-checker-light) 0 25%,
      var(--color-checker-dark) 0 50%
    )
    0 0 / 20px 20px;
}

.floating {
  position: absolute;
  display: flex;
  align-items: center;
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow:
    0 0 0 1px var(--color-border),
    0 4px 16px rgb(0 0 0 / 35%);
}

.empty-state {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  padding: var(--space-lg) var(--space-xl);
  color: var(--color-text-secondary);
  font: var(--font-label);
  text-align: center;
  & strong {
    color: var(--color-text);
    font: var(--font-body-strong);
  }
}

.spinner {
  animation: spin 1s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

@keyframes slide-in {
  from {
    translate: 0 var(--space-lg);
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
  }
}
