import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { createClientId } from '../../../../core/clientId';
import {
  useDraftDispatch,
  useDraftMark,
  useDraftValue,
} from '../../../hooks/viewer/useDraft';
import { useOutbox } from '../../../hooks/viewer/useOutbox';
import type { ViewerState } from '../../../hooks/viewer/useViewerState';
import { useViewedVersion } from '../ViewerContext';
import Composer from './Composer';

interface NewThreadComposerProps {
  onSend: ViewerState['showThread'];
}

/** Comments on the draft's mark, or on the whole file if there is none. */
export default function NewThreadComposer({
  onSend,
}: NewThreadComposerProps): ReactElement | null {
  const { t } = useTranslation('viewer');
  const { version, permissions } = useViewedVersion();
  const { sendComment } = useOutbox();
  const dispatch = useDraftDispatch();
  const text = useDraftValue(draft => draft.text);
  const mark = useDraftMark();
  const inputRef = useRef<TextInput>(null);
  const hasMark = mark !== null;

  useEffect(() => {
    if (hasMark) {
      inputRef.current?.focus();
    }
  }, [hasMark]);

  function startThread(body: string): void {
    const clientId = createClientId();
    sendComment({
      clientId,
      versionId: version.id,
      target: mark ? { type: 'mark', mark } : { type: 'file' },
      body,
    });
    dispatch({ type: 'clear' });
    Keyboard.dismiss();
    onSend(clientId, 'reveal');
  }

  if (!permissions.isLatestVersion) {
    return null;
  }
  return (
    <Composer
      ref={inputRef}
      label={t('composer.label')}
      placeholder={
        hasMark ? t('composer.markPlaceholder') : t('composer.filePlaceholder')
      }
      value={text}
      submitIcon={ArrowUp}
      submitLabel={t('composer.send')}
      onChangeText={newText => dispatch({ type: 'set-text', text: newText })}
      onSubmit={startThread}
    />
  );
}
