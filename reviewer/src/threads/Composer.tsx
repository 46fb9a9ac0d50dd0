import { ArrowUp } from 'lucide-react';
import {
  useId,
  useState,
  type KeyboardEvent,
  type ReactNode,
  type SyntheticEvent,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { ErrorCode } from '../../../core/errors';
import { findTextError, normalizeText } from '../../../core/textFields';
import { hasCoarsePointer } from '../browser/hasCoarsePointer';
import { useIsOnline } from '../browser/useIsOnline';
import { IconButton } from '../components/Button';
import { ErrorMessage } from '../components/ErrorMessage';

interface ComposerProps {
  fieldId?: string;
  label: string;
  placeholder: string;
  text: string;
  onChangeText: (text: string) => void;
  onSend: (body: string) => void;
}

/** An on-screen keyboard has no Shift+Enter, so there Enter inserts a line break. */
function isSendKey({ key, shiftKey, nativeEvent }: KeyboardEvent): boolean {
  return (
    key === 'Enter' &&
    !shiftKey &&
    !nativeEvent.isComposing &&
    !hasCoarsePointer()
  );
}

export function Composer({
  fieldId,
  label,
  placeholder,
  text,
  onChangeText,
  onSend,
}: ComposerProps): ReactNode {
  const { t } = useTranslation('viewer');
  const isOnline = useIsOnline();
  const errorId = useId();
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);

  function submitText(event: SyntheticEvent): void {
    event.preventDefault();
    const textError = findTextError('comment', text);
    setErrorCode(textError);
    if (!textError && isOnline) {
      onSend(normalizeText('comment', text));
      if (hasCoarsePointer()) {
        // Closes the on-screen keyboard, which hides the tools and the decision.
        event.currentTarget.querySelector('textarea')?.blur();
      }
    }
  }

  return (
    <form className="composer" onSubmit={submitText}>
      <div className="growing-field" data-text={text}>
        <textarea
          id={fieldId}
          className="field"
          rows={1}
          dir="auto"
          aria-label={label}
          aria-invalid={errorCode !== null}
          aria-describedby={errorId}
          placeholder={placeholder}
          value={text}
          onChange={event => {
            setErrorCode(null);
            onChangeText(event.target.value);
          }}
          onKeyDown={event => isSendKey(event) && submitText(event)}
        />
      </div>
      <IconButton
        type="submit"
        variant={text ? 'primary' : 'secondary'}
        icon={ArrowUp}
        label={t('composer.send')}
        disabled={!isOnline}
      />
      <ErrorMessage id={errorId} code={errorCode} />
    </form>
  );
}
