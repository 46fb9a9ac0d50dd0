import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../Button';

const INITIAL_ITEM_COUNT = 3;
const ITEMS_PER_EXPANSION = 20;

interface ExpandableListProps<Item> {
  items: Item[];
  renderItem: (item: Item, index: number) => ReactNode;
}

export default function ExpandableList<Item>({
  items,
  renderItem,
}: ExpandableListProps<Item>): ReactElement {
  const { t } = useTranslation('signOff');
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  const hiddenCount = items.length - visibleCount;

  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          label={t('showMore', { total: hiddenCount })}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + ITEMS_PER_EXPANSION)}
        />
      )}
    </>
  );
}
