/** A file that the server holds until a document is saved with it. */
export interface UploadedFile {
  id: string;
  /** Empty for a scan. */
  name: string;
  sizeBytes: number;
}
