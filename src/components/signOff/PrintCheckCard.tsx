import ImageIcon from 'lucide-react-native/icons/image';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Page, Version } from '../../../core/records/proofs';
import { describePrintCheck } from '../../../core/signOff/describePrintCheck';
import {
  buildPrintCheck,
  type PlacedImage,
} from '../../../core/signOff/printCheck';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import ExpandableList from './ExpandableList';
import ImageLocationSheet from './ImageLocationSheet';
import PrintFactRow from './PrintFactRow';

interface PrintCheckCardProps {
  version: Version;
  pages: Page[];
}

export default function PrintCheckCard({
  version,
  pages,
}: PrintCheckCardProps): ReactNode {
  const { t, i18n } = useTranslation('signOff');
  const [selectedImage, setSelectedImage] = useState<PlacedImage | null>(null);

  // A partial list of pages would report problems as absent.
  if (pages.length < version.pageCount) {
    return null;
  }
  const check = buildPrintCheck(version.kind, pages);

  function renderImageRow(image: PlacedImage, index: number): ReactElement {
    return (
      <ListRow
        key={index}
        icon={ImageIcon}
        title={t('printCheck.imageRow', {
          dpi: image.dpi,
          number: image.page.index + 1,
        })}
        onPress={() => setSelectedImage(image)}
      />
    );
  }

  return (
    <ListGroup title={t('printCheck.title')}>
      {describePrintCheck(t, i18n.language, version.kind, check).map(row => (
        <Fragment key={row.topic}>
          <PrintFactRow row={row} />
          {row.topic === 'images' && (
            <ExpandableList
              items={check.lowResolutionImages}
              renderItem={renderImageRow}
            />
          )}
        </Fragment>
      ))}
      {selectedImage && (
        <ImageLocationSheet
          image={selectedImage}
          onClose={() => setSelectedImage(null)}
        />
      )}
    </ListGroup>
  );
}
