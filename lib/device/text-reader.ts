import type { Guest } from '@/lib/domain/records/lodging';

/** What could be read from a document. `birthDate` is written as 1990-05-31. */
export type DocumentText = Partial<Pick<Guest, 'fullName' | 'idType' | 'idNumber' | 'nationality' | 'birthDate'>>;

interface TextReader {
  /** Takes the cropped picture as a JPEG data URI. */
  read(picture: string): Promise<DocumentText>;
}

/** The local version reads nothing, and the user types the fields. */
export const textReader: TextReader = { read: async () => ({}) };
