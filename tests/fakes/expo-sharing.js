const { File } = require('./expo-file-system');

/** What has been handed to the share sheet, oldest first. */
const shared = [];

/** Like the real one, it takes only a local file that can be read, and resolves with nothing. */
async function shareAsync(url, { mimeType } = {}) {
  if (!url.startsWith('file://')) throw new Error('Only local file URLs are supported');
  const file = new File(url);
  shared.push({ name: file.name, mimeType, content: file.read() });
}

module.exports = { shareAsync, isAvailableAsync: async () => true, shared };
