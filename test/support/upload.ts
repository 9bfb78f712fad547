import sharp from 'sharp';

export function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: '#2563c9' } });
}

export function uploadFile(sendRequest, session, bytes) {
  const body = new FormData();
  body.append('file', new Blob([bytes]), 'logo');
  return sendRequest('POST /media', { session, body });
}
