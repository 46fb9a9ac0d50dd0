import type { ReactElement } from 'react';
import { View, type StyleProp, type TextStyle } from 'react-native';
import type { LabeledValue } from '../../../core/signOff/describeEvidence';
import AppText from '../AppText';

interface LabeledTextProps extends LabeledValue {
  valueStyle?: StyleProp<TextStyle>;
}

export default function LabeledText({
  label,
  value,
  valueStyle,
}: LabeledTextProps): ReactElement {
  return (
    <View accessible>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <AppText selectable style={valueStyle}>
        {value}
      </AppText>
    </View>
  );
}
