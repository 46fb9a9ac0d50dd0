import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { createTextSchema } from '../../core/operations/fields';
import type { TextField } from '../../core/textFields';
import { useIsOnline } from '../hooks/useIsOnline';
import BottomSheet, { type BottomSheetProps } from './BottomSheet';
import Button from './Button';
import FormTextField from './FormTextField';

interface TextEditSheetProps extends Omit<BottomSheetProps, 'children'> {
  field: TextField;
  label: string;
  hint?: string;
  savedText: string;
  isSaving: boolean;
  error: unknown;
  onSave: (text: string) => void;
}

/** Edits one line of text. An unsaved edit is still there when the sheet reopens. */
export default function TextEditSheet({
  field,
  label,
  hint,
  savedText,
  isSaving,
  error,
  onSave,
  ...sheetProps
}: TextEditSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ text: createTextSchema(field) })),
    values: { text: savedText },
  });

  function submitForm(): void {
    void handleSubmit(({ text }) => onSave(text))();
  }

  return (
    <BottomSheet {...sheetProps}>
      <FormTextField
        control={control}
        name="text"
        label={label}
        hint={hint}
        error={error}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('actions.save')}
        isLoading={isSaving}
        disabled={!isOnline}
        onPress={submitForm}
      />
    </BottomSheet>
  );
}
