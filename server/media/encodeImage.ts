import sharp from 'sharp';

export const IMAGE_CONTENT_TYPE = 'image/webp';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const IMAGE_SIZE_PX = 1600;
const THUMBNAIL_SIZE_PX = 192;

// The cache keeps each progressive JPEG's decoder, 150 MB at 25 megapixels, outside its own limit.
sharp.cache(false);

export class InvalidImageError extends Error {}

export interface EncodedImage {
  image: Buffer;
  thumbnail: Buffer;
}

function throwUnreadableImage(): never {
  throw new InvalidImageError('must be an undamaged JPEG, PNG or WebP image');
}

function encodeAtSize(source: Buffer, sizePx: number): Promise<Buffer> {
  return sharp(source)
    .autoOrient()
    .resize(sizePx, sizePx, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer()
    .catch(throwUnreadableImage);
}

/** Encodes `source` afresh: upright, without metadata, at display size and as a thumbnail. */
export async function encodeImage(source: Buffer, maxMegapixels: number): Promise<EncodedImage> {
  if (source.length === 0) throwUnreadableImage();
  const { format, width, height } = await sharp(source, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadableImage);
  if (!ACCEPTED_FORMATS.includes(format)) throwUnreadableImage();
  if (width * height > maxMegapixels * 1_000_000) {
    throw new InvalidImageError(
      `must have at most ${maxMegapixels} megapixels, got ${width}×${height}`,
    );
  }

  const image = await encodeAtSize(source, IMAGE_SIZE_PX);
  return { image, thumbnail: await encodeAtSize(image, THUMBNAIL_SIZE_PX) };
}
