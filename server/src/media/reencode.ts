import type {ImageKind} from '@reception/core/api/images';
import pLimit from 'p-limit';
import type {ResizeOptions, Sharp} from 'sharp';
import {ApiError} from '../lib/apiError';

export const MAX_MEGAPIXELS = 120;

const SIZES: Record<ImageKind, ResizeOptions> = {
  // A portrait is cut from below, where no face is.
  photo: {width: 256, height: 256, fit: 'cover', position: 'top'},
  logo: {width: 960, height: 480, fit: 'inside'},
  background: {width: 2048, height: 2048, fit: 'inside'},
};

export interface EncodedImage {
  contentType: string;
  bytes: Buffer;
}

const oneAtATime = pLimit(1);

/** Upright, no larger than its kind is shown, and with nothing left of the original but its pixels. */
export function reencode(
  upload: Buffer,
  kind: ImageKind,
): Promise<EncodedImage> {
  return oneAtATime(async () => {
    // Loaded on first use: most days a server sees no upload.
    const {default: sharp} = await import('sharp');
    sharp.cache(false);
    try {
      const {format, width, height} = await sharp(upload, {
        limitInputPixels: false,
      }).metadata();
      if (width * height > MAX_MEGAPIXELS * 1e6) {
        throw new ApiError('too_large', {
          message: `The picture has more than ${MAX_MEGAPIXELS} megapixels.`,
        });
      }
      const image = sharp(upload, {autoOrient: true, failOn: 'error'})
        .resize({...SIZES[kind], withoutEnlargement: format !== 'svg'})
        .timeout({seconds: 30});
      return await encode(image, kind);
    } catch (error) {
      throw error instanceof ApiError ? error : new ApiError('not_an_image');
    }
  });
}

async function encode(image: Sharp, kind: ImageKind): Promise<EncodedImage> {
  if (kind === 'logo') {
    return {contentType: 'image/png', bytes: await image.png().toBuffer()};
  }
  const bytes = await image
    .flatten({background: 'white'})
    .jpeg({quality: 80, progressive: true})
    .toBuffer();
  return {contentType: 'image/jpeg', bytes};
}
