import { PriceListError } from '@shop/core/import/PriceListError';
import type { Table } from '@shop/core/import/Table';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useState, type ReactElement } from 'react';
import { combineQueries } from '../../connection/combineQueries.ts';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { useProductListQuery } from '../products/queries.ts';
import { useProfileQuery } from '../profile/queries.ts';
import { ImportReview } from './ImportReview.tsx';
import { readPriceList, type PageProgress, type PriceListInput } from './readPriceList.ts';
import { RecognitionProgress } from './RecognitionProgress.tsx';

type ReadState =
  | { status: 'reading'; progress?: PageProgress }
  | { status: 'failed'; error: unknown }
  | { status: 'read'; table: Table };

function useReadState(input: PriceListInput): ReadState {
  const services = usePlatformServices();
  const [state, setState] = useState<ReadState>({ status: 'reading' });
  useEffect(() => {
    const controller = new AbortController();
    const updateState = (nextState: ReadState): void => {
      if (!controller.signal.aborted) setState(nextState);
    };
    readPriceList(services, input, {
      signal: controller.signal,
      onProgress: (progress) => updateState({ status: 'reading', progress }),
    }).then(
      (table) => updateState({ status: 'read', table }),
      (error: unknown) => updateState({ status: 'failed', error }),
    );
    return () => controller.abort();
  }, [services, input]);
  return state;
}

interface PriceListReaderProps {
  name: string;
  /** Keep its identity stable, or it is read again. */
  input: PriceListInput;
  /** Names what `onExit` does after a failure. */
  exitLabel: string;
  onExit: () => void;
}

/** Reads a price list and then shows its review. */
export function PriceListReader({
  name,
  input,
  exitLabel,
  onExit,
}: PriceListReaderProps): ReactElement {
  const state = useReadState(input);
  const query = combineQueries(useProductListQuery(), useProfileQuery());

  if (state.status === 'reading') {
    return state.progress ? (
      <RecognitionProgress {...state.progress} onCancel={onExit} />
    ) : (
      <Skeleton />
    );
  }
  if (state.status === 'failed') {
    const message =
      state.error instanceof PriceListError
        ? state.error.message
        : 'It couldn’t be opened on this device. Try another file or picture.';
    return (
      <EmptyState icon={FileX} tone="attention" title="We couldn’t read this" message={message}>
        <Button label={exitLabel} onPress={onExit} />
      </EmptyState>
    );
  }
  return (
    <QueryContent query={query}>
      {([{ items }, { currency }]) => (
        <ImportReview
          name={name}
          table={state.table}
          isRecognized={input.kind !== 'table'}
          products={items}
          currency={currency}
        />
      )}
    </QueryContent>
  );
}
