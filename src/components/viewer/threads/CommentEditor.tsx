import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOperation } from '../../../hooks/useOperation';
import { useDraftDispatch } from '../../../hooks/viewer/useDraft';
import IconButton from '../../IconButton';
import Composer from './Composer';

interface CommentEditorProps {
  commentId: string;
  text: string;
}

export default function CommentEditor({
  commentId,
  text,
}: CommentEditorProps): ReactElement {
  const { t } = useTranslation(['viewer', 'common']);
  const dispatch = useDraftDispatch();
  const stopEditing = (): void => dispatch({ type: 'set-edit', edit: null });
  const { mutate, isPending, error } = useOperation('editComment', {
    errorDisplay: 'inline',
    onSuccess: stopEditing,
  });

  return (
    <Composer
      autoFocus
      label={t('comment.editLabel')}
      value={text}
      error={error}
      submitIcon={Check}
      submitLabel={t('common:actions.save')}
      isSubmitDisabled={isPending}
      onChangeText={newText =>
        dispatch({ type: 'set-edit', edit: { commentId, text: newText } })
      }
      onSubmit={body => mutate({ commentId, body })}
    >
      <IconButton
        icon={X}
        label={t('common:actions.cancel')}
        color="textOnRaised"
        onPress={stopEditing}
      />
    </Composer>
  );
}
