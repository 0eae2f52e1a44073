import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import { Refusal } from '@/lib/domain/refusals/refusal';
import type { KeptFolders } from './kept-folders-types';
import { unlessCancelled } from './picker-cancel';
import { saveInto } from './save-file';
import { discardFile } from './temporary-file';

const android: KeptFolders = {
  pick: async () => (await unlessCancelled(Directory.pickDirectoryAsync()))?.uri,
  async save(uri, file) {
    const folder = new Directory(uri);
    if (!folder.exists) throw new Refusal('data.daily.folderGone');
    return saveInto(folder, file);
  },
  remove: async (uri) => discardFile(uri),
};

/** iOS ends the right to a picked folder when the app closes. */
export const keptFolders: KeptFolders | undefined = Platform.OS === 'android' ? android : undefined;
