import type { Product } from '@shop/core/api/products';
import { formatMoney } from '@shop/core/money/formatMoney';
import { splitWords } from '@shop/core/text/normalizeText';
import { intersection, orderBy } from 'es-toolkit/array';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { Notice } from '../../ui/Notice.tsx';
import { SelectSheet } from '../../ui/SelectSheet.tsx';

const MATCH_BY_NAME = { value: '', label: 'Match by name, or add as new' };

function describeProduct({ name, priceMinor, currency }: Product): string {
  return `${name} (${formatMoney(priceMinor, currency)})`;
}

function describeMatches([product, otherProduct]: Product[]): string {
  if (otherProduct) return 'Several products have this name';
  return product ? `Updates ${describeProduct(product)}` : 'Adds a new product';
}

/** Puts first the products whose names share the most words with `rowName`. */
function sortBySimilarity(products: Product[], rowName: string): Product[] {
  const rowWords = splitWords(rowName);
  const scoredProducts = products.map((product) => ({
    product,
    sharedWordCount: intersection(rowWords, splitWords(product.name)).length,
  }));
  return orderBy(scoredProducts, ['sharedWordCount'], ['desc']).map(({ product }) => product);
}

interface ProductMatchFieldProps {
  rowName: string;
  products: Product[];
  matches: Product[];
  productId: string;
  onChange: (productId: string) => void;
}

/** Says what saving a row does, and lets the owner match it to another product. */
export function ProductMatchField({
  rowName,
  products,
  matches,
  productId,
  onChange,
}: ProductMatchFieldProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const action = {
    label: matches.length === 1 ? 'Change' : 'Match',
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <>
      <Notice
        tone="neutral"
        icon={Link}
        message={describeMatches(matches)}
        action={products.length > 0 ? action : undefined}
      />
      {isSheetOpen && (
        <SelectSheet
          title="Match to a product"
          choices={[
            MATCH_BY_NAME,
            ...sortBySimilarity(products, rowName).map((product) => ({
              value: product.id,
              label: describeProduct(product),
            })),
          ]}
          value={productId}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
