import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { formatDate } from '../../core/i18n/format';
import { createTextSchema } from '../../core/operations/fields';
import FormTextField from '../components/FormTextField';
import UploadForm from '../components/upload/UploadForm';
import { useUpload } from '../hooks/upload/useUpload';
import type { ScreenProps } from '../navigation/types';
import { getDefaultFileName } from '../utils/defaultFileName';

const resolver = zodResolver(z.object({ name: createTextSchema('fileName') }));

export default function NewFileScreen({
  navigation,
}: ScreenProps<'NewFile'>): ReactElement {
  const { t, i18n } = useTranslation('app');
  const { control, handleSubmit, reset } = useForm({
    resolver,
    defaultValues: { name: '' },
  });
  const [hasTypedName, setHasTypedName] = useState(false);
  const upload = useUpload({
    onPicked: file => {
      if (!hasTypedName) {
        const date = formatDate(Date.now(), i18n.language);
        reset({
          name:
            getDefaultFileName(file.name) ?? t('upload.defaultName', { date }),
        });
      }
    },
    onFinished: ({ fileId }) => navigation.replace('FileDetail', { fileId }),
  });

  function submitForm(): void {
    void handleSubmit(({ name }) =>
      upload.startUpload({ type: 'new-file', name }),
    )();
  }

  return (
    <UploadForm
      upload={upload}
      introduction={t('upload.newFileIntroduction')}
      hasUnsavedText={hasTypedName}
      onSubmit={submitForm}
    >
      {(upload.file !== null || hasTypedName) && (
        <FormTextField
          control={control}
          name="name"
          label={t('upload.name')}
          hint={t('upload.nameHint')}
          readOnly={upload.progress !== null}
          enterKeyHint="done"
          onChangeText={text => setHasTypedName(text !== '')}
        />
      )}
    </UploadForm>
  );
}
