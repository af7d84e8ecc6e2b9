import { useEffect, useEffectEvent, useState } from 'react';
import { Image } from 'react-native';
import type { AuthorizedImageProps } from '../../adapters/authorizedImage';

async function fetchBlob(uri: string, token: string, signal: AbortSignal): Promise<Blob> {
  const response = await fetch(uri, { headers: { Authorization: `Bearer ${token}` }, signal });
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}.`);
  return response.blob();
}

/** A browser's image element sends no headers, so this fetches the bytes and shows them through a blob URL. */
export function FakeAuthorizedImage({ uri, token, onError, ...imageProps }: AuthorizedImageProps) {
  const [blobUrl, setBlobUrl] = useState<string | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const controller = new AbortController();
    fetchBlob(uri, token, controller.signal).then(
      (blob) => setBlobUrl(URL.createObjectURL(blob)),
      () => {
        if (!controller.signal.aborted) reportError();
      },
    );
    return () => controller.abort();
  }, [uri, token]);

  useEffect(() => (blobUrl ? () => URL.revokeObjectURL(blobUrl) : undefined), [blobUrl]);

  return blobUrl && <Image source={{ uri: blobUrl }} {...imageProps} />;
}
