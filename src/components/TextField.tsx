import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radii, spacing, typography } from '../../core/theme';
import AppText from './AppText';
import ErrorText from './ErrorText';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves `label` to screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** A thrown value or an ErrorCode. */
  error?: unknown;
  ref?: Ref<TextInput>;
}

export default function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const hasError = Boolean(error);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" color="textOnRaised">
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          hasError && styles.invalid,
          style,
        ]}
        {...props}
      />
      <ErrorText error={error} />
      {hint !== undefined && !hasError && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: 48,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, maxHeight: 160, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
