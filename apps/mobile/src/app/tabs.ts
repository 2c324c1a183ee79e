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
  placeholder?: { title: string; message: string };
}

export const TABS: Record<TabName, TabDefinition> = {
  Home: { icon: House },
  Orders: {
    icon: ReceiptText,
    placeholder: { title: 'No order selected', message: 'Choose an order to see its details.' },
  },
  Products: {
    icon: Tag,
    placeholder: { title: 'No product selected', message: 'Choose a product to edit it.' },
  },
  Inbox: {
    icon: Inbox,
    placeholder: { title: 'Nothing selected', message: 'Choose a chat or a request to see more.' },
  },
  Shop: {
    icon: Store,
    placeholder: { title: 'Your shop', message: 'Choose what you want to change.' },
  },
};

export const TAB_NAMES = Object.keys(TABS) as TabName[];
