import { useCallback, useEffect, useState } from 'react';
import { rethrowRpcError } from '../chain/baseClient.ts';

type QuoteState<Quote> =
  { status: 'loading' } | { status: 'ready'; quote: Quote } | { status: 'failed'; error: unknown };

/** Calls `createQuote` on mount, when its identity changes and on `reloadQuote`. */
export function useQuote<Quote>(
  createQuote: () => Promise<Quote>,
): [state: QuoteState<Quote>, reloadQuote: () => void] {
  const [state, setState] = useState<QuoteState<Quote>>({ status: 'loading' });
  const reloadQuote = useCallback(() => {
    setState({ status: 'loading' });
    createQuote()
      .catch(rethrowRpcError)
      .then((quote) => setState({ status: 'ready', quote }))
      .catch((error: unknown) => setState({ status: 'failed', error }));
  }, [createQuote]);
  useEffect(reloadQuote, [reloadQuote]);
  return [state, reloadQuote];
}
