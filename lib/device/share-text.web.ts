import { shareFile } from './save-file';

/** A download, named after its first line. */
export const shareText = (content: string): Promise<void> =>
  shareFile({ name: `${content.split('\n', 1)[0]}.txt`, mimeType: 'text/plain', content });
