import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import type { TabParamList } from '../navigation/routes.ts';

export type TabName = keyof TabParamList;

interface TabDefinition {
  icon: LucideIcon;
  /** Shown in a tablet's empty detail pane. A tab without it is never split. */
  emptyPaneText?: string;
}

export const TABS: Record<TabName, TabDefinition> = {
  Home: { icon: House },
  Orders: { icon: ReceiptText, emptyPaneText: 'No order selected' },
  Products: { icon: Tag, emptyPaneText: 'No product selected' },
  Inbox: { icon: Inbox, emptyPaneText: 'Nothing selected' },
  Shop: { icon: Store, emptyPaneText: 'Nothing selected' },
};

export const TAB_NAMES = Object.keys(TABS) as TabName[];
