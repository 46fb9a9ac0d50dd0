import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ownerDecisionSchemas } from '../../../core/operations/decisions';
import type { Decision } from '../../../core/records/feedback';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { useOperation } from '../../hooks/useOperation';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ErrorText from '../ErrorText';
import FormTextField from '../FormTextField';
import { assignClientId } from './assignClientId';
import DecisionStatement from './DecisionStatement';
import type { DecisionSheetProps } from './RecordDecisionSheet';

const formSchema = ownerDecisionSchemas.setRejectionAside.pick({ note: true });

interface SetAsideSheetProps extends DecisionSheetProps {
  rejection: Decision;
}

export default function SetAsideSheet({
  isVisible,
  fileName,
  version,
  rejection,
  onClose,
}: SetAsideSheetProps): ReactElement {
  const { t } = useTranslation('viewer');
  const locale = useLocale();
  const isOnline = useIsOnline();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { note: '' },
  });
  const mutation = useOperation('setRejectionAside', {
    errorDisplay: 'inline',
    onSuccess: onClose,
  });

  const submitForm = handleSubmit(({ note }) => {
    const fields = {
      note,
      decisionId: rejection.id,
      versionId: version.id,
      locale,
    };
    mutation.mutate(assignClientId(fields, mutation.variables));
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('ownerDecision.setAsideTitle')}
      onClose={onClose}
    >
      <AppText variant="label" color="textOnRaised">
        {t('ownerDecision.setAsideHint')}
      </AppText>
      <FormTextField
        control={control}
        name="note"
        label={t('ownerDecision.reason')}
        multiline
      />
      <DecisionStatement
        action="set-aside"
        fileName={fileName}
        versionNo={version.number}
        subjectName={rejection.subjectName ?? rejection.authorName}
      />
      <ErrorText error={mutation.error} />
      <Button
        label={t('ownerDecision.setAsideTitle')}
        isLoading={mutation.isPending}
        disabled={!isOnline}
        onPress={() => void submitForm()}
      />
    </BottomSheet>
  );
}
