import { useRouter } from 'expo-router';

/** Goes back, or to the start when a deep link opened this screen with no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
