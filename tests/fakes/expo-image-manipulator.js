// A picture here is a file that holds its size, as "4000x3000".
const { Buffer } = require('node:buffer');
const { File } = require('./expo-file-system');

let saves = 0;

function imageRef({ width, height }) {
  return {
    width,
    height,
    release() {},
    async saveAsync({ format }) {
      const file = new File(`/cache/manipulated-${++saves}.${format}`);
      await file.write(`${width}x${height}`);
      return { uri: `file://${file.path}`, base64: Buffer.from(`${width}x${height}`).toString('base64') };
    },
  };
}

function manipulate(uri) {
  const steps = [];
  return {
    release() {},
    resize: (size) => steps.push(() => size),
    crop: ({ originX, originY, width, height }) =>
      steps.push((size) => {
        // As Android's Bitmap.createBitmap does.
        const fits = originX + width <= size.width && originY + height <= size.height;
        if (!fits || width < 1 || height < 1) throw new Error('Invalid crop');
        return { width, height };
      }),
    async renderAsync() {
      const [width, height] = (await new File(uri).text()).split('x').map(Number);
      if (!height) throw new Error('Could not load the image');
      return imageRef(steps.reduce((size, step) => step(size), { width, height }));
    },
  };
}

const sizeOf = (dataUri) => Buffer.from(dataUri.split(',')[1], 'base64').toString();

module.exports = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg', PNG: 'png' }, sizeOf };
