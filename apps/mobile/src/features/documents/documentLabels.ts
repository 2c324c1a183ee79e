import type { ShopDocument } from '@shop/core/api/documents';
import type { LucideIcon } from 'lucide-react-native';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** `340 KB` or `20.1 MB`. It rounds up, so that a file over a limit never reads as within it. */
export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < MEGABYTE
    ? `${Math.ceil(sizeBytes / KILOBYTE)} KB`
    : `${Math.ceil((sizeBytes * 10) / MEGABYTE) / 10} MB`;
}

/** `PDF · 340 KB` */
export function describeDocumentFile({ mime, sizeBytes }: ShopDocument): string {
  return `${mime.toUpperCase()} · ${formatFileSize(sizeBytes)}`;
}

export function getDocumentIcon({ mime }: ShopDocument): LucideIcon {
  return mime === 'pdf' ? FileText : FileImage;
}
