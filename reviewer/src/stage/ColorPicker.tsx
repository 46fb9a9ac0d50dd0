import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MARK_COLOR_NAMES } from '../../../core/drafts/draft';
import { markColors } from '../../../core/theme';
import { IconButton } from '../components/Button';
import { dispatchDraft, useDraftStore } from '../drafts/draftStore';

export function ColorPicker(): ReactNode {
  const { t } = useTranslation('viewer');
  const color = useDraftStore(state => state.draft.color);
  const [isOpen, setIsOpen] = useState(false);
  const pickerRef = useRef<HTMLDivElement>(null);
  const toggleRef = useRef<HTMLButtonElement>(null);

  useEffect(() => {
    const closeIfOutside = ({ target }: Event): void => {
      if (!pickerRef.current?.contains(target as Node)) {
        setIsOpen(false);
      }
    };
    document.addEventListener('pointerdown', closeIfOutside);
    document.addEventListener('focusin', closeIfOutside);
    return () => {
      document.removeEventListener('pointerdown', closeIfOutside);
      document.removeEventListener('focusin', closeIfOutside);
    };
  }, []);

  function closePicker(): void {
    setIsOpen(false);
    toggleRef.current?.focus();
  }

  return (
    <div
      ref={pickerRef}
      className="color-picker"
      onKeyDown={event => {
        if (isOpen && event.key === 'Escape') {
          event.stopPropagation();
          closePicker();
        }
      }}
    >
      <IconButton
        ref={toggleRef}
        label={t('colors.label')}
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      >
        <span className="swatch" style={{ color }} />
      </IconButton>
      {isOpen && (
        <div className="color-options floating">
          {MARK_COLOR_NAMES.map(name => (
            <IconButton
              key={name}
              label={t(`colors.${name}`)}
              aria-pressed={markColors[name] === color}
              onClick={() => {
                dispatchDraft({
                  type: 'select-color',
                  color: markColors[name],
                });
                closePicker();
              }}
            >
              <span className="swatch" style={{ color: markColors[name] }} />
            </IconButton>
          ))}
        </div>
      )}
    </div>
  );
}
