const { createHash } = require('node:crypto');

/** A Disk in memory. `files` maps paths to text. While `failure` holds an error, every write throws it. */
function createMemoryDisk(initial = {}) {
  const files = new Map(Object.entries(initial));
  const inside = (folder) => [...files.keys()].filter((path) => path.startsWith(`${folder}/`));
  const put = (path, text) => {
    if (disk.failure) throw disk.failure;
    files.set(path, text);
  };
  const disk = {
    files,
    failure: undefined,
    list: async (folder) => [...new Set(inside(folder).map((path) => path.slice(folder.length + 1).split('/')[0]))],
    read: async (path) => files.get(path),
    digest: async (path) => (files.has(path) ? createHash('md5').update(files.get(path)).digest('hex') : undefined),
    size: async (path) => files.get(path)?.length ?? 0,
    freeBytes: async () => Infinity,
    write: async (path, text) => put(path, text),
    append: async (path, text) => put(path, (files.get(path) ?? '') + text),
    async moveFolder(from, to) {
      for (const path of inside(from)) {
        put(to + path.slice(from.length), files.get(path));
        files.delete(path);
      }
    },
    async remove(path) {
      for (const each of [path, ...inside(path)]) files.delete(each);
    },
  };
  return disk;
}

module.exports = { createMemoryDisk };
