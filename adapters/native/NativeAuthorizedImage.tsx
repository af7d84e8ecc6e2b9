import { Image } from 'react-native';
import type { AuthorizedImageProps } from '../authorizedImage';

export function NativeAuthorizedImage({ uri, token, ...imageProps }: AuthorizedImageProps) {
  // Android sends `headers` only if `source` is an array.
  return <Image source={[{ uri, headers: { Authorization: `Bearer ${token}` } }]} {...imageProps} />;
}
