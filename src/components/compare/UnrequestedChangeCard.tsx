import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeUnrequestedChange } from '../../../core/compare/descriptions';
import type { UnrequestedChange } from '../../../core/compare/fixCheck';
import type { Page } from '../../../core/records/proofs';
import AppText from '../AppText';
import Card from '../Card';
import CropRow from './CropRow';

export default function UnrequestedChangeCard({
  change,
}: {
  change: UnrequestedChange<Page>;
}): ReactElement {
  const { t, i18n } = useTranslation('compare');
  const { title, details } = describeUnrequestedChange(
    t,
    i18n.language,
    change,
  );

  return (
    <Card testID="unrequested-change" title={title}>
      {details.length > 0 && (
        <AppText color="textOnRaised">{details.join(' ')}</AppText>
      )}
      <CropRow crops={change.crops} />
    </Card>
  );
}
