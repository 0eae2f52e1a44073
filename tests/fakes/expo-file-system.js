/**
 * expo-file-system 57 in memory, after its Swift and Kotlin source. Where the two differ it takes the stricter:
 * writes are not atomic, a write needs its folder, `text()` rejects bytes that are not UTF-8, a move with
 * `overwrite` deletes first, a folder is deleted one entry at a time, a path with a square bracket is refused, and one
 * call can't read or write more than Android's heap holds. Nothing is flushed. Tests steer it through `device`.
 */
const { Buffer, isUtf8 } = require('node:buffer');
const { createHash } = require('node:crypto');
const { posix } = require('node:path');

const FOLDER = 'folder';

const device = {
  /** Absolute path to a Buffer, or to FOLDER. */
  entries: new Map(),
  reset(entries = ['/', '/document', '/cache', '/picked'].map((path) => [path, FOLDER])) {
    Object.assign(device, {
      entries: new Map(entries),
      /** What has reached the chip. */
      flushed: new Map(entries),
      freeBytes: 1e12,
      /** While this holds an error, every write throws it. */
      failure: undefined,
      unreadable: new Set(),
      /** The paths that the pickers give. Undefined is a cancel. */
      pickedFile: undefined,
      pickedFolder: '/picked',
      pickerFailure: undefined,
      /** Android names the user's files, under /picked, by content URIs. iOS hands over a copy of a picked file. */
      isAndroid: false,
      /** Some of Android's providers put an id in a file's URI, so that its name can't be told. */
      listsIds: false,
      heapBytes: 60e6,
      steps: 0,
      fault: undefined,
      dead: false,
    });
  },
  /** The change numbered `step` stops after `keep(length)` of its bytes. If `fatal`, nothing works after it. */
  failAt(step, { keep = () => 0, fatal = true } = {}) {
    Object.assign(device, { steps: 0, fault: { step, keep, fatal } });
  },
  restart: () => device.reset(device.entries),
  /** Minutes pass: the system writes its caches out, and the app empties its log of the latest changes. */
  settle() {
    device.entries.delete('/sqlite');
    device.flushed = new Map(device.entries);
  },
  /** Restarts with each entry as it was last flushed, or else as `survivor(flushed, written, path)` says. */
  cutPower(survivor) {
    const entries = new Map(device.flushed);
    for (const path of [...new Set([...entries.keys(), ...device.entries.keys()])].sort()) {
      const [flushed, written] = [entries.get(path), device.entries.get(path)];
      const kept = flushed === written || path === '/sqlite' ? flushed : survivor(flushed, written, path);
      if (kept && entries.get(posix.dirname(path)) === FOLDER) entries.set(path, kept);
      else entries.delete(path);
    }
    device.reset(entries);
  },
  put: (path, content) => void device.entries.set(path, Buffer.from(content)),
  text: (path) => device.entries.get(path).toString(),
  files: (folder) => below(folder).filter(isFile),
};

function entryAt(path) {
  if (device.dead) throw new Error('The app was killed');
  return device.entries.get(path);
}
const isFile = (path) => Buffer.isBuffer(entryAt(path));
const isFolder = (path) => entryAt(path) === FOLDER;
const below = (folder) => [...device.entries.keys()].filter((path) => path.startsWith(`${folder}/`));

/** One change to the disk. `apply` is told how many of the `length` bytes get through. */
function step(apply, length = 1) {
  entryAt('/');
  const { fault } = device;
  if (device.steps++ !== fault?.step) return apply(length);
  const kept = fault.keep(length);
  if (kept > 0) apply(kept);
  device.dead = fault.fatal;
  throw new Error('Input/output error');
}

const isUsers = (path) => path.startsWith('/picked');
const uriOf = (path) => `${device.isAndroid && isUsers(path) ? 'content' : 'file'}://${encodeURI(path)}`;

function inHeap(bytes) {
  if (bytes.length > device.heapBytes) throw new Error('java.lang.OutOfMemoryError');
  return bytes;
}

function pick(path) {
  if (device.pickerFailure) throw device.pickerFailure;
  if (!path) throw new Error(`${device.isAndroid ? 'The file picker' : 'File picking'} was cancelled by the user`);
  return path;
}

function needParent(path) {
  if (!isFolder(posix.dirname(path))) throw new Error(`No such folder for ${path}`);
}

function makeFolder(path, intermediates) {
  if (intermediates && !isFolder(posix.dirname(path))) makeFolder(posix.dirname(path), true);
  needParent(path);
  step(() => device.entries.set(path, FOLDER));
}

function removeTree(path) {
  for (const each of [path, ...below(path)].sort().reverse()) step(() => device.entries.delete(each));
}

class Entry {
  constructor(...parts) {
    const paths = parts.map((part) => part.path ?? (part.includes('://') ? decodeURI(part.split('://')[1]) : part));
    this.path = posix.resolve(posix.join(...paths));
    if (/[[\]^]/.test(this.path) && !isUsers(this.path)) throw new Error('Illegal character in path');
  }
  get name() {
    return device.listsIds && isUsers(this.path) ? `msf:${this.path.length}` : posix.basename(this.path);
  }
  get parentDirectory() {
    return new Directory(posix.dirname(this.path));
  }
  delete() {
    if (!entryAt(this.path)) throw new Error('Unable to delete: path does not exist');
    removeTree(this.path);
  }
  relocate(destination, overwrite, keepSource) {
    const goesInside = destination instanceof Directory && (this instanceof File || destination.exists);
    const target = goesInside ? posix.join(destination.path, this.name) : destination.path;
    if (!this.exists) throw new Error(`No such file: ${this.path}`);
    needParent(target);
    if (entryAt(target) && !overwrite) throw new Error(`${target} already exists`);
    if (entryAt(target)) removeTree(target);
    // Into the user's folder it is a copy, which can stop halfway.
    if (isUsers(target)) new File(target).store(this.read());
    step(() => {
      for (const path of [this.path, ...below(this.path)]) {
        device.entries.set(target + path.slice(this.path.length), device.entries.get(path));
        if (!keepSource) device.entries.delete(path);
      }
    });
    return target;
  }
  async move(destination, { overwrite } = {}) {
    this.path = this.relocate(destination, overwrite, false);
  }
  rename(name) {
    this.path = this.relocate(new File(this.parentDirectory, name), false, false);
  }
  async copy(destination, { overwrite } = {}) {
    this.relocate(destination, overwrite, true);
  }
}

class File extends Entry {
  static async pickFileAsync(options, mimeType) {
    // Only the older overload, which takes a type, lets an error through.
    if (mimeType === undefined) {
      const result = await File.pickFileAsync(options, '*/*').catch(() => null);
      return { result, canceled: result === null };
    }
    const picked = new File(pick(device.pickedFile));
    return device.isAndroid ? picked : new File(picked.relocate(Paths.cache, true, true));
  }
  get uri() {
    return uriOf(this.path);
  }
  get exists() {
    return isFile(this.path);
  }
  get size() {
    return this.exists ? entryAt(this.path).length : null;
  }
  get md5() {
    return this.exists && !device.unreadable.has(this.path)
      ? createHash('md5').update(this.read()).digest('hex')
      : null;
  }
  read() {
    if (!this.exists || device.unreadable.has(this.path)) throw new Error(`${this.name} couldn't be opened`);
    return entryAt(this.path);
  }
  async bytes() {
    return new Uint8Array(inHeap(this.read()));
  }
  open() {
    const bytes = this.read();
    return {
      offset: 0,
      readBytes(length) {
        return new Uint8Array(inHeap(bytes.subarray(this.offset, (this.offset += length))));
      },
      close() {},
    };
  }
  async base64() {
    return this.read().toString('base64');
  }
  async text() {
    if (!isUtf8(this.read())) throw new Error("The text encoding of the contents can't be determined");
    return inHeap(this.read()).toString();
  }
  create({ overwrite, intermediates } = {}) {
    if (entryAt(this.path) && !overwrite) throw new Error(`${this.path} already exists`);
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    this.write('');
  }
  write(content, { append, encoding } = {}) {
    this.store(inHeap(Buffer.from(content, encoding)), append);
  }
  store(bytes, append) {
    if (device.failure) throw device.failure;
    if (isFolder(this.path)) throw new Error(`${this.path} is a folder`);
    needParent(this.path);
    if (!append || !this.exists) step(() => device.put(this.path, ''));
    const add = (count) => device.put(this.path, Buffer.concat([entryAt(this.path), bytes.subarray(0, count)]));
    const room = Math.min(bytes.length, device.freeBytes);
    step(add, room);
    device.freeBytes -= room;
    if (room < bytes.length) throw new Error('ENOSPC (No space left on device)');
  }
}

class Directory extends Entry {
  static async pickDirectoryAsync() {
    return new Directory(pick(device.pickedFolder));
  }
  get uri() {
    return `${uriOf(this.path)}/`;
  }
  get exists() {
    return isFolder(this.path);
  }
  create({ intermediates, idempotent } = {}) {
    if (this.exists && idempotent) return;
    if (entryAt(this.path)) throw new Error(`${this.path} already exists`);
    makeFolder(this.path, intermediates);
  }
  list() {
    if (!this.exists) throw new Error(`No such folder: ${this.path}`);
    // Android answers so for a folder that it can't read.
    if (device.unreadable.has(this.path)) return [];
    const children = below(this.path).filter((path) => posix.dirname(path) === this.path);
    return children.map((path) => (isFile(path) ? new File(path) : new Directory(path)));
  }
}

const Paths = {
  get document() {
    return new Directory('/document');
  },
  get cache() {
    return new Directory('/cache');
  },
  get availableDiskSpace() {
    return device.freeBytes;
  },
};

device.reset();

module.exports = { File, FileMode: { ReadOnly: 'r' }, Directory, Paths, device, step };
