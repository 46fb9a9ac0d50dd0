import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { commonStyles } from '../components/commonStyles';
import OfflineBanner from '../components/OfflineBanner';

/** Gives every screen the offline banner and the side insets of landscape. */
export default function ScreenFrame({
  children,
}: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  return (
    <SafeAreaView edges={['left', 'right']} style={commonStyles.fill}>
      {isFocused && <OfflineBanner />}
      {children}
    </SafeAreaView>
  );
}
