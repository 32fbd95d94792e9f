import { useNavigation } from '@react-navigation/native';

/** Returns `onBack`, or by default a function that closes the current screen. */
export function useBackAction(onBack?: () => void): () => void {
  const navigation = useNavigation();

  function closeScreen() {
    if (navigation.canGoBack()) navigation.goBack();
  }

  return onBack ?? closeScreen;
}
