import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { encodeTextParameter } from '@/domain/shareLink';

/** Forwards shared text to New Challenge, reusing that screen if it is already in the stack. */
export default function ShareRoute() {
  const { incomingShare } = useServices();
  const { text } = useLocalSearchParams<{ text?: string }>();

  useEffect(() => {
    const sharedText = text ?? incomingShare.consumeSharedText();
    router.dismissTo(`/challenge/new?text=${encodeTextParameter(sharedText)}`);
  }, [incomingShare, text]);

  return null;
}
