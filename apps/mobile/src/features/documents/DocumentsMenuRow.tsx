import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { ShopMenuRow } from '../shop/ShopMenuRow.tsx';
import { useDocumentListQuery } from './queries.ts';

export function DocumentsMenuRow(): ReactElement {
  const documents = useDocumentListQuery().data?.items;
  return (
    <ShopMenuRow
      title="Documents"
      icon={FileText}
      tone="attention"
      value={documents && String(documents.length || 'None yet')}
      route={{ name: 'Documents' }}
    />
  );
}
