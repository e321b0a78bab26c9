import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import type { PhotoSource } from '@/services/photoPicker';

export interface PhotoImport extends AsyncAction<[source: PhotoSource]> {
  isCameraDenied: boolean;
}

/** Picks and stores a photo. One that is ready only after the form has closed is deleted. */
export function usePhotoImport(onImport: (fileName: string) => void): PhotoImport {
  const { photoPicker, photoStorage } = useServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const importAction = useAsyncAction(async (source: PhotoSource) => {
    const result = await photoPicker.pickPhoto(source);
    setIsCameraDenied(result.status === 'permission_denied');
    if (result.status !== 'picked') return;

    const fileName = await photoStorage.importPhoto(result.temporaryUri);
    if (isMountedRef.current) onImport(fileName);
    else await photoStorage.deletePhoto(fileName);
  });

  return { ...importAction, isCameraDenied };
}
