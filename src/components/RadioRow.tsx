import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren, ReactElement } from 'react';
import { colors } from '../../core/theme';
import { ICON_SIZE } from './commonStyles';
import ListRow from './ListRow';

interface RadioRowProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export default function RadioRow({
  isSelected,
  children,
  ...props
}: RadioRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <>
          {children}
          <Check
            size={ICON_SIZE}
            color={isSelected ? colors.accent : 'transparent'}
          />
        </>
      }
      {...props}
    />
  );
}
