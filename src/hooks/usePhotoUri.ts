import { useEffect, useState } from 'react';

import { photoFiles } from '@/services/photos/files';

/** The address of a stored photo: undefined while it is looked up, null when there is no such file. */
export function usePhotoUri(fileName: string | null | undefined): string | null | undefined {
  const [found, setFound] = useState<{ fileName: string; uri: string | null }>();
  useEffect(() => {
    if (!fileName) return;
    let isCurrent = true;
    void photoFiles
      .uri(fileName)
      .catch(() => null)
      .then((uri) => isCurrent && setFound({ fileName, uri }));
    return () => void (isCurrent = false);
  }, [fileName]);
  if (!fileName) return null;
  return found?.fileName === fileName ? found.uri : undefined;
}
