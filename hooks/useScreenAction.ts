import { useNavigation } from '@react-navigation/native';

import { useAsyncAction } from './useAsyncAction';

/** Like `useAsyncAction`, for an action that leaves its screen. It also ignores a tap during the closing transition. */
export function useScreenAction(action: () => Promise<unknown>) {
  const navigation = useNavigation();
  return useAsyncAction(async () => {
    if (navigation.isFocused()) await action();
  });
}
