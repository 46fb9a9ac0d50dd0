import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_TARGET, radii } from '../../core/theme';
import type { ColorName } from './AppText';
import Touchable, { type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  isFilled?: boolean;
}

export default function IconButton({
  icon: Icon,
  label,
  color = 'text',
  isFilled = false,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isFilled && styles.filled, style]}
      {...props}
    >
      <Icon size={22} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  filled: { backgroundColor: colors.accentFill },
});
