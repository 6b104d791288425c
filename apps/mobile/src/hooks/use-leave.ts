import { StackActions, useNavigation, useRoute } from "@react-navigation/native";

/** Takes this very screen off the stack. Going back would close Support, if that has opened above. */
export function useLeave(): () => void {
  const navigation = useNavigation();
  const source = useRoute().key;
  return () => {
    const stack = navigation.getState();
    if (!stack?.routes.some(({ key }) => key === source)) return;
    navigation.dispatch({ ...StackActions.pop(), source, target: stack.key });
  };
}
