import { useNavigation, useRouter } from 'expo-router';
import { useIsDetailPane } from './SplitView.tsx';

/** Returns the function that closes the calling screen or sheet, if it is still the top one. */
export function useClose(): () => void {
  const navigation = useNavigation();
  const router = useRouter();
  const isDetailPane = useIsDetailPane();
  return () => {
    if (!isDetailPane && navigation.isFocused()) router.back();
  };
}
