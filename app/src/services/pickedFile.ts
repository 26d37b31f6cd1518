export type FileKind = 'image' | 'table';

/** A file that the user chose. Its size is known before it is read. */
export interface PickedFile {
  name: string;
  size: number;
  read: () => Promise<Blob | ArrayBuffer>;
}
