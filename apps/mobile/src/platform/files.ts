/** Files in the app's private cache. Paths are opaque: they come from this store or a picker. */
export interface FileStore {
  /** `fileName` must not contain a path separator. */
  getCachePath(fileName: string): string;
  /** Returns a URI that `<Image>` can show. */
  getFileUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  clearCache(): Promise<void>;
}

export interface ImageResizer {
  /** Writes an upright JPEG with neither side above `maxSizePixels`, and returns its cache path. */
  resizeImage(imagePath: string, maxSizePixels: number): Promise<string>;
}

/** A copy, in the cache, of a file that the owner chose. */
export interface PickedFile {
  path: string;
  name: string;
  sizeBytes: number;
}

export type FileKind = 'csv' | 'json' | 'pdf' | 'image';

/** Each method resolves to null when the owner cancels. */
export interface FilePicker {
  pickFile(kinds: FileKind[]): Promise<PickedFile | null>;
  /** Picks from the photo library, as JPEG or PNG with neither side above `maxSizePixels`. */
  pickPhoto(maxSizePixels: number): Promise<PickedFile | null>;
}

/** Each method resolves when the system share sheet closes, also after a cancellation. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFiles(paths: string[], mimeType: string): Promise<void>;
}
