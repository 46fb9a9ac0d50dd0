import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, typography } from '../../core/theme';

export type ColorName = keyof typeof colors;

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
}

export default function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: AppTextProps): ReactElement {
  const isHeading = variant === 'title' || variant === 'section';
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
