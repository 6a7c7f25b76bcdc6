import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * While mounted on the focused screen, makes Android's back button call `onBack` instead of leaving.
 * It is a component because a focus effect renders its owner again on every navigation.
 */
export function BackInterceptor({ onBack }: { onBack: () => void }): null {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
  return null;
}
