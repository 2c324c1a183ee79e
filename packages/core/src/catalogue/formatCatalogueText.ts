import { getCatalogueMessages } from '../messages/catalogue/getCatalogueMessages.ts';
import { joinParagraphs } from '../messages/markup.ts';
import { formatMoney } from '../money/formatMoney.ts';
import type { Catalogue } from './buildCatalogue.ts';

/** Formats the catalogue as a message. Descriptions are left out, to keep it short enough to read. */
export function formatCatalogueText(catalogue: Catalogue): string {
  const { title, about, currency, language, link, sections, deliveryOptions } = catalogue;
  const messages = getCatalogueMessages(language);
  const formatPrice = (priceMinor: number): string => formatMoney(priceMinor, currency, language);
  const formatList = (heading: string, lines: string[]): string => [heading, ...lines].join('\n• ');

  const productLists = sections.map((section) =>
    formatList(
      section.title,
      section.items.map(
        ({ name, priceMinor, isSoldOut }) =>
          `${name} – ${formatPrice(priceMinor)}${isSoldOut ? ` (${messages.soldOut})` : ''}`,
      ),
    ),
  );
  const deliveryLines = deliveryOptions.map(
    ({ name, priceMinor }) =>
      `${name} – ${priceMinor === 0 ? messages.free : formatPrice(priceMinor)}`,
  );
  return joinParagraphs(
    `${title}\n${about}`.trim(),
    ...productLists,
    deliveryLines.length > 0 && formatList(messages.delivery, deliveryLines),
    link && `${messages.orderOnSignal}\n${link}`,
  );
}
