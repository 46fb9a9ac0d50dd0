import { ListFilter, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { THREAD_FILTERS } from '../../../core/threads/threads';
import { IconButton } from '../components/Button';
import { Select } from '../components/Select';
import { RenameButton } from '../identity/RenameButton';
import { updateView, useViewStore } from '../review/viewStore';
import { closePanel, PANEL_TITLE_ID } from './panelFocus';

export function PanelHeader(): ReactNode {
  const { t } = useTranslation(['viewer', 'common']);
  const filter = useViewStore(view => view.threadFilter);
  return (
    <div className="panel-header">
      <h2 id={PANEL_TITLE_ID} className="truncated" tabIndex={-1}>
        {t('threads.title')}
      </h2>
      <Select
        className="button-ghost"
        label={t('threads.filter.label')}
        value={filter}
        options={THREAD_FILTERS.map(value => ({
          value,
          label: t(`threads.filter.${value}`),
        }))}
        onChange={threadFilter => updateView({ threadFilter })}
      >
        <ListFilter size={16} />
        {t(`threads.filter.${filter}`)}
      </Select>
      <RenameButton />
      <IconButton
        className="panel-toggle"
        icon={X}
        label={t('common:actions.close')}
        onClick={closePanel}
      />
    </div>
  );
}
