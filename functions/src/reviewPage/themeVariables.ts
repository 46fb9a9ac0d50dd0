import { PIN_SIZE } from '../../../core/geometry/markPaths';
import {
  colors,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  typography,
} from '../../../core/theme';

const FONT_FAMILY = 'system-ui, -apple-system, "Segoe UI", Roboto, sans-serif';

function formatGroup<Value>(
  prefix: string,
  tokens: Record<string, Value>,
  formatValue: (value: Value) => string,
): string[] {
  return Object.entries(tokens).map(([name, value]) => {
    const kebabName = name.replace(/[A-Z]/g, '-$&').toLowerCase();
    return `--${prefix}-${kebabName}:${formatValue(value)}`;
  });
}

/** The shared theme as CSS custom properties, such as `--color-text-secondary`. */
export function formatThemeVariables(): string {
  const formatPixels = (value: number): string => `${value}px`;
  const sizes = {
    target: MIN_TOUCH_TARGET,
    content: MAX_CONTENT_WIDTH,
    pin: PIN_SIZE,
  };
  const declarations = [
    ...formatGroup('color', colors, String),
    ...formatGroup('radius', radii, formatPixels),
    ...formatGroup('space', spacing, formatPixels),
    ...formatGroup('size', sizes, formatPixels),
    ...formatGroup(
      'font',
      typography,
      ({ fontWeight, fontSize, lineHeight }) =>
        `${fontWeight} ${fontSize / 16}rem/${lineHeight / 16}rem ${FONT_FAMILY}`,
    ),
  ];
  return `:root{${declarations.join(';')}}`;
}
