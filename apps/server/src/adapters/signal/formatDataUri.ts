import type { Attachment } from '../../messaging/Attachment.ts';

/** The name is escaped, because signal-cli opens a malformed data URI as a local file path. */
export function formatDataUri({ mimeType, fileName, content }: Attachment): string {
  return `data:${mimeType};filename=${encodeURIComponent(fileName)};base64,${content.toString('base64')}`;
}
