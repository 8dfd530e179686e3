import { useFailureText } from '@/hooks/use-online';
import { useChangeMeMutation } from '@/stores/api/account';

export function useAcceptTerms(): { accept(): Promise<unknown>; failure?: string } {
  const failureText = useFailureText();
  const [changeMe, { error }] = useChangeMeMutation();
  return { accept: () => changeMe({ termsAccepted: true }), failure: error && failureText(error) };
}
