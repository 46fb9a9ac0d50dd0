import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findTextError, normalizeText } from '../../../../core/textFields';
import { colors, MIN_TOUCH_TARGET, spacing } from '../../../../core/theme';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { commonStyles } from '../../commonStyles';
import IconButton from '../../IconButton';
import TextField, { type TextFieldProps } from '../../TextField';

interface ComposerProps
  extends
    PropsWithChildren,
    Pick<
      TextFieldProps,
      | 'label'
      | 'placeholder'
      | 'autoFocus'
      | 'editable'
      | 'error'
      | 'onChangeText'
      | 'ref'
    > {
  value: string;
  submitIcon: LucideIcon;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  /** Receives valid, normalized text. */
  onSubmit: (body: string) => void;
}

/** `children` are placed before the text field. */
export default function Composer({
  submitIcon,
  submitLabel,
  isSubmitDisabled = false,
  onSubmit,
  error,
  children,
  ...fieldProps
}: ComposerProps): ReactElement {
  const isOnline = useIsOnline();
  const textError = findTextError('comment', fieldProps.value);

  return (
    <View style={styles.composer}>
      {children}
      <View style={commonStyles.fill}>
        <TextField
          isLabelHidden
          multiline
          error={textError === 'comment-too-long' ? textError : error}
          style={styles.input}
          {...fieldProps}
        />
      </View>
      <IconButton
        icon={submitIcon}
        label={submitLabel}
        isFilled
        disabled={isSubmitDisabled || !isOnline || textError !== null}
        onPress={() => onSubmit(normalizeText('comment', fieldProps.value))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    padding: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    minHeight: MIN_TOUCH_TARGET,
    maxHeight: 112,
    paddingTop: 11,
    paddingBottom: 11,
    backgroundColor: colors.background,
  },
});
