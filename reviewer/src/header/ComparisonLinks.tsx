import { Columns2, ListChecks } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { useVersions } from '../review/useVersionContent';
import { updateView } from '../review/viewStore';

/** Each button's id is its view's name, so that closing the view can return the focus. */
export function ComparisonLinks({
  versionId,
}: {
  versionId: string;
}): ReactNode {
  const { t } = useTranslation('compare');
  const versions = useVersions();
  if (versions.length < 2) {
    return null;
  }
  const isFirstVersion = versions.at(-1)?.id === versionId;
  return (
    <div className="comparison-links">
      <Button
        id="compare"
        variant="ghost"
        icon={Columns2}
        onClick={() => updateView({ comparison: 'compare' })}
      >
        {t('title')}
      </Button>
      {!isFirstVersion && (
        <Button
          id="fix-check"
          variant="ghost"
          icon={ListChecks}
          onClick={() => updateView({ comparison: 'fix-check' })}
        >
          {t('fixCheck.title')}
        </Button>
      )}
    </div>
  );
}
