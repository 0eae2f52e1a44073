const { File } = require('./expo-file-system');

/** What has been handed to the share sheet, oldest first. */
const shared = [];

/** While `closing` holds a promise, the next sheet stays open until that resolves. */
const sheet = { closing: undefined, isOpen: false };

/** Like the real one, it takes only a local file that can be read, one at a time, and resolves with nothing. */
async function shareAsync(url, { mimeType } = {}) {
  if (sheet.isOpen) throw new Error('Another share request is being processed now.');
  if (!url.startsWith('file://')) throw new Error('Only local file URLs are supported');
  const file = new File(url);
  shared.push({ name: file.name, mimeType, content: file.read() });
  sheet.isOpen = true;
  await sheet.closing;
  sheet.isOpen = false;
}

module.exports = { shareAsync, isAvailableAsync: async () => true, shared, sheet };
