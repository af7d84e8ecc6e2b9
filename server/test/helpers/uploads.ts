import sharp from 'sharp';

export function uploadFile(client, method: 'POST' | 'PUT', url: string, fieldName: string, bytes) {
  const payload = new FormData();
  payload.append(fieldName, new Blob([bytes]), 'upload');
  return client.inject({ method, url, payload });
}

export function uploadPhoto(client, recipeId: string, image: Buffer) {
  return uploadFile(client, 'PUT', `/recipes/${recipeId}/photo`, 'image', image);
}

export function createImage(width = 80, height = 60, background = 'tomato') {
  return sharp({ create: { width, height, channels: 3, background } }).jpeg();
}
