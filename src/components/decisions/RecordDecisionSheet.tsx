import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { createTextSchema } from '../../../core/operations/fields';
import type { Version } from '../../../core/records/proofs';
import { normalizeText } from '../../../core/textFields';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { useOperation } from '../../hooks/useOperation';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ErrorText from '../ErrorText';
import FormTextField from '../FormTextField';
import SegmentedControl from '../SegmentedControl';
import { assignClientId } from './assignClientId';
import DecisionStatement from './DecisionStatement';

const VERDICTS = ['approved', 'rejected'] as const;

const deciderSchema = z.object({
  deciderName: createTextSchema('displayName'),
});
const formSchema = z.discriminatedUnion('verdict', [
  deciderSchema.extend({
    verdict: z.literal('approved'),
    note: createTextSchema('optionalNote'),
  }),
  deciderSchema.extend({
    verdict: z.literal('rejected'),
    note: createTextSchema('requiredNote'),
  }),
]);

export interface DecisionSheetProps {
  isVisible: boolean;
  fileName: string;
  version: Version;
  onClose: () => void;
}

export default function RecordDecisionSheet({
  isVisible,
  fileName,
  version,
  onClose,
}: DecisionSheetProps): ReactElement {
  const { t } = useTranslation(['viewer', 'common']);
  const locale = useLocale();
  const isOnline = useIsOnline();
  const { control, handleSubmit, reset, setValue, clearErrors } = useForm<
    z.input<typeof formSchema>
  >({
    resolver: zodResolver(formSchema),
    defaultValues: { verdict: 'approved', deciderName: '', note: '' },
  });
  const [verdict, deciderName] = useWatch({
    control,
    name: ['verdict', 'deciderName'],
  });
  const mutation = useOperation('recordExternalDecision', {
    errorDisplay: 'inline',
  });

  function finishRecording(): void {
    reset();
    mutation.reset();
    onClose();
  }

  const submitForm = handleSubmit(values => {
    const fields = {
      ...values,
      versionId: version.id,
      locale,
    };
    mutation.mutate(assignClientId(fields, mutation.variables), {
      onSuccess: finishRecording,
    });
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('ownerDecision.record')}
      onClose={onClose}
    >
      <AppText variant="label" color="textOnRaised">
        {t('ownerDecision.recordHint')}
      </AppText>
      <SegmentedControl
        label={t('decisionLog.title')}
        options={VERDICTS.map(value => ({
          value,
          label: t(`common:status.${value}`),
        }))}
        value={verdict}
        onChange={value => {
          setValue('verdict', value);
          clearErrors('note');
        }}
      />
      <FormTextField
        control={control}
        name="deciderName"
        label={t('ownerDecision.deciderName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="note"
        label={
          verdict === 'rejected'
            ? t('ownerDecision.reason')
            : t('ownerDecision.optionalNote')
        }
        multiline
      />
      <DecisionStatement
        action={verdict}
        fileName={fileName}
        versionNo={version.number}
        subjectName={normalizeText('displayName', deciderName) || '…'}
      />
      <ErrorText error={mutation.error} />
      <Button
        label={t(`ownerDecision.confirm.${verdict}`)}
        isLoading={mutation.isPending}
        disabled={!isOnline}
        onPress={() => void submitForm()}
      />
    </BottomSheet>
  );
}
