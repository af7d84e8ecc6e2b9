import type { ComponentType } from 'react';
import type { ImageProps } from 'react-native';

export interface AuthorizedImageProps extends Omit<ImageProps, 'source' | 'onError'> {
  uri: string;
  /** Sent as the bearer token of the image's request. */
  token: string;
  onError(): void;
}

/** Shows an image that only a signed-in user can load. */
export type AuthorizedImageAdapter = ComponentType<AuthorizedImageProps>;
