import { CommonActions, useNavigation } from '@react-navigation/native';

/** To the first screen there is: Welcome while signed out, and otherwise the Catalogue. */
export function useGoHome(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch(({ routeNames }) =>
      CommonActions.reset({ routes: routeNames.slice(0, 1).map((name) => ({ name })) }),
    );
}

/** Back, or home when the screen was the first one opened. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const goHome = useGoHome();
  return () => (navigation.canGoBack() ? navigation.goBack() : goHome());
}
