import { CommandError } from '../../runtime/errors.ts';
import { listRowErrors, loadPriceList, type PriceListOptions } from './loadPriceList.ts';
import { formatJson, sanitizeText } from './terminalText.ts';

/** Prints the rows as JSON on standard output, and warnings and skipped rows on standard error. */
export async function runImportDryRun({
  file,
  currency,
  decimalMark,
}: PriceListOptions): Promise<void> {
  if (!currency) throw new CommandError('A dry run needs --currency, such as --currency USD.');
  const priceList = await loadPriceList(
    { file, currency: currency.toUpperCase(), decimalMark },
    [],
  );
  const rows = priceList.rows.map((row) => {
    const { name, description, priceMinor, stock } = row.draft;
    return { name, description, priceMinor, stock, errors: listRowErrors(row) };
  });
  console.log(formatJson({ rows }));
  for (const warning of priceList.warnings) console.error(sanitizeText(warning));
}
