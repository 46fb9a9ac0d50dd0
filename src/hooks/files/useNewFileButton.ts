import { useNavigation } from '@react-navigation/native';
import { useQuotaGuard } from '../../context/QuotaContext';
import { useIsOnline } from '../useIsOnline';

interface NewFileButtonProps {
  disabled: boolean;
  onPress: () => void;
}

export function useNewFileButton(): NewFileButtonProps {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { checkQuota } = useQuotaGuard();
  return {
    disabled: !isOnline,
    onPress() {
      if (checkQuota({ action: 'create-file', sizeBytes: 0 })) {
        navigation.navigate('NewFile');
      }
    },
  };
}
