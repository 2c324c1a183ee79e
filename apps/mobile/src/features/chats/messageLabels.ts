import type { MessageAttachment, TranscriptMessage } from '@shop/core/api/conversations';
import type { LucideIcon } from 'lucide-react-native';
import Image from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import Paperclip from 'lucide-react-native/icons/paperclip';

export const AUTHOR_LABELS: Record<TranscriptMessage['author'], string | null> = {
  customer: null,
  shop: 'Assistant',
  owner: 'You',
};

export const ATTACHMENT_KINDS: Record<
  MessageAttachment['kind'],
  { label: string; icon: LucideIcon }
> = {
  image: { label: 'Photo', icon: Image },
  voice: { label: 'Voice note', icon: Mic },
  file: { label: 'File', icon: Paperclip },
};
