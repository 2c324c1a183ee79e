export interface Attachment {
  fileName: string;
  mimeType: string;
  content: Buffer;
}
