import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, spacing } from '../../../core/theme';
import AppText, { type ColorName } from '../AppText';
import Touchable, { type TouchableProps } from '../Touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  color?: ColorName;
}

/** A secondary action that is visually smaller than `Button`, with a full touch target. */
export default function TextButton({
  label,
  color = 'accent',
  ...props
}: TextButtonProps): ReactElement {
  return (
    <Touchable style={styles.button} {...props}>
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
