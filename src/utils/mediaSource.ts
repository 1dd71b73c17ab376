import type { MediaLink } from '../types/api';

export function toMediaSource({ url, key }: MediaLink) {
  return { uri: url, cacheKey: key };
}
