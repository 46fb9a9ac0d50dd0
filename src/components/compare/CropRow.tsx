import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CropPair } from '../../../core/compare/crops';
import type { Page } from '../../../core/records/proofs';
import { commonStyles } from '../commonStyles';
import CropFigure from './CropFigure';

export default function CropRow({
  crops,
}: {
  crops: CropPair<Page>;
}): ReactElement {
  return (
    <View style={commonStyles.row}>
      <CropFigure side="versionA" crop={crops.versionA} />
      <CropFigure side="versionB" crop={crops.versionB} />
    </View>
  );
}
