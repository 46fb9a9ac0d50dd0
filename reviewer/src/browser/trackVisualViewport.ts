/**
 * Publishes the area above the on-screen keyboard as CSS variables. Safari on
 * iOS shrinks and scrolls only the visual viewport when the keyboard opens.
 */
export function trackVisualViewport(): void {
  const viewport = window.visualViewport!;
  const { style } = document.documentElement;

  function updateVariables(): void {
    const isMagnified = viewport.scale > 1.01;
    style.setProperty(
      '--visible-height',
      isMagnified ? null : `${viewport.height}px`,
    );
    style.setProperty(
      '--visible-top',
      isMagnified ? null : `${viewport.offsetTop}px`,
    );
  }

  viewport.addEventListener('scroll', updateVariables);
  viewport.addEventListener('resize', () => {
    updateVariables();
    document
      .querySelector('textarea:focus')
      ?.scrollIntoView({ block: 'nearest' });
  });
}
