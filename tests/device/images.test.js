import { shrinkImage } from '@/lib/device/images';
import { device } from '../fakes/expo-file-system';
import { sizeOf } from '../fakes/expo-image-manipulator';

jest.mock('expo-file-system', () => require('../fakes/expo-file-system'));
jest.mock('expo-image-manipulator', () => require('../fakes/expo-image-manipulator'));

function shrink(content, crop) {
  device.reset();
  device.put('/picked/photo', content);
  return shrinkImage('file:///picked/photo', { maxSide: 1000, crop, format: 'jpeg' });
}

test.each([
  ['4000x3000', undefined, '1000x750'],
  ['3000x4000', undefined, '750x1000'],
  ['400x300', undefined, '400x300'],
  ['9000x2', undefined, '1000x1'],
  ['4000x3000', { left: 0.5, top: 0, right: 1, bottom: 1 }, '667x1000'],
  ['301x301', { left: 0.5, top: 1, right: 1, bottom: 1 }, '150x1'],
])('%s cropped to %j becomes %s, and leaves no file in the cache', async (size, crop, expected) => {
  const picture = await shrink(size, crop);
  expect(picture).toMatch(/^data:image\/jpeg;base64,/);
  expect(sizeOf(picture)).toBe(expected);
  expect(device.files('/cache')).toEqual([]);
});

test('a file that is no picture is refused', async () => {
  await expect(shrink('a letter')).rejects.toMatchObject({ key: 'data.write.notPicture' });
});
