import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { discardFile } from './temporary-file';

/** Where each edge of a part lies, from 0 to 1 across the upright picture. */
export type Crop = Record<'left' | 'top' | 'right' | 'bottom', number>;

export const WHOLE_PICTURE: Crop = { left: 0, top: 0, right: 1, bottom: 1 };

const JPEG_QUALITY = 0.7;

interface Shrinking {
  /** In pixels. A smaller picture is not enlarged. */
  maxSide: number;
  crop?: Crop;
  format: 'jpeg' | 'png';
}

/** Whole pixels inside the picture, since Android throws for a part that is empty or reaches outside. */
function span(from: number, to: number, side: number): [origin: number, length: number] {
  const origin = Math.min(Math.round(from * side), side - 1);
  return [origin, Math.max(1, Math.round(to * side) - origin)];
}

/** The picture as a base64 data URI. The file at `uri` is left as it is. */
export async function shrinkImage(uri: string, { maxSide, crop = WHOLE_PICTURE, format }: Shrinking): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const held: { release(): void }[] = [context];
  try {
    const whole = await context.renderAsync().catch(() => {
      throw new Refusal('data.write.notPicture');
    });
    held.push(whole);
    const [originX, width] = span(crop.left, crop.right, whole.width);
    const [originY, height] = span(crop.top, crop.bottom, whole.height);
    context.crop({ originX, originY, width, height });
    const scale = maxSide / Math.max(width, height);
    const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
    if (scale < 1) context.resize({ width: scaled(width), height: scaled(height) });
    const shrunk = await context.renderAsync();
    held.push(shrunk);
    const saved = await shrunk.saveAsync({
      base64: true,
      compress: JPEG_QUALITY,
      format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
    });
    discardFile(saved.uri);
    return `data:image/${format};base64,${saved.base64}`;
  } finally {
    for (const object of held) object.release();
  }
}

/** Width over height of the upright picture, as `shrinkImage` will see it. */
export async function aspectRatioOf(uri: string): Promise<number> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context.renderAsync();
    const ratio = image.width / image.height;
    image.release();
    return ratio;
  } finally {
    context.release();
  }
}
