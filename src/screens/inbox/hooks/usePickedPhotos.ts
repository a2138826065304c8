import { useEffect, useRef, useState } from 'react';
import { deleteLocalMedia, type LocalMedia } from '../../../services/media/localMedia';

/** The photos that wait in the composer. Their files are deleted unless they are taken to be sent. */
export function usePickedPhotos() {
  const [photos, setPhotos] = useState<LocalMedia[]>([]);
  const ownedPhotosRef = useRef(photos);
  useEffect(() => () => deleteLocalMedia(ownedPhotosRef.current), []);

  function replacePhotos(nextPhotos: LocalMedia[]): void {
    ownedPhotosRef.current = nextPhotos;
    setPhotos(nextPhotos);
  }

  function addPhotos(addedPhotos: LocalMedia[]): void {
    replacePhotos([...ownedPhotosRef.current, ...addedPhotos]);
  }

  function removePhoto(photo: LocalMedia): void {
    deleteLocalMedia([photo]);
    replacePhotos(ownedPhotosRef.current.filter((other) => other !== photo));
  }

  function takePhotos(): LocalMedia[] {
    const takenPhotos = ownedPhotosRef.current;
    replacePhotos([]);
    return takenPhotos;
  }

  return { photos, addPhotos, removePhoto, takePhotos };
}
