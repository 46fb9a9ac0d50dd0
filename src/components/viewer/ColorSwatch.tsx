import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_TARGET } from '../../../core/theme';
import Touchable, { type TouchableProps } from '../Touchable';

const SWATCH_SIZE = 26;

interface ColorSwatchProps extends Omit<TouchableProps, 'children'> {
  color: string;
}

export default function ColorSwatch({
  color,
  ...props
}: ColorSwatchProps): ReactElement {
  return (
    <Touchable {...props}>
      <View style={[styles.swatch, { backgroundColor: color }]}>
        {props['aria-checked'] && (
          <Check size={16} strokeWidth={3} color={colors.background} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    margin: (MIN_TOUCH_TARGET - SWATCH_SIZE) / 2,
    borderRadius: SWATCH_SIZE / 2,
  },
});
