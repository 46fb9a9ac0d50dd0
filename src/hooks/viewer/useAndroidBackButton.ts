import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the caller is mounted, the back button calls `onPress` instead of leaving the screen. */
export function useAndroidBackButton(onPress: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onPress();
          return true;
        },
      );
      return () => subscription.remove();
    }, [onPress]),
  );
}
