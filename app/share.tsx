import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { encodeTextParameter } from '@/domain/shareLink';

const CHECK_IN_ROUTE_NAME = 'challenge/[id]/check-in';

/** Forwards shared text to New Challenge, reusing that screen if it is already in the stack. */
export default function ShareRoute() {
  const { incomingShare } = useServices();
  const navigation = useNavigation();
  const { text } = useLocalSearchParams<{ text?: string }>();

  useEffect(() => {
    const sharedText = text ?? incomingShare.consumeSharedText();
    // iOS would present a screen above the check-in modal as a page sheet. Popping this route first
    // makes `dismissTo` replace the check-in instead.
    if (navigation.getState()?.routes.at(-2)?.name === CHECK_IN_ROUTE_NAME) router.dismiss();
    router.dismissTo(`/challenge/new?text=${encodeTextParameter(sharedText)}`);
  }, [incomingShare, navigation, text]);

  return null;
}
