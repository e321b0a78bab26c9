import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { deleteUnreferencedPhotos } from '@/stores/photoCleanup';

/** Deletes a form's photo when it is replaced or the form closes, unless a challenge uses it. */
export function useUnsavedPhotoCleanup(photoFileName: string | null): void {
  const services = useServices();
  useEffect(() => {
    if (!photoFileName) return;
    return () => void deleteUnreferencedPhotos(services, [photoFileName]);
  }, [photoFileName, services]);
}
