import type { KeptFolders } from './kept-folders-types';

export const keptFolders: KeptFolders | undefined = undefined;
