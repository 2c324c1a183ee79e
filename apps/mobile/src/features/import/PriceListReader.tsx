import { PriceListError } from '@shop/core/import/PriceListError';
import FileX from 'lucide-react-native/icons/file-x';
import { useCallback, type ReactElement } from 'react';
import { combineQueries } from '../../connection/combineQueries.ts';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { Button, type ButtonProps } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { useTask, type TaskOptions } from '../../ui/useTask.ts';
import { useProductListQuery } from '../products/queries.ts';
import { useProfileQuery } from '../profile/queries.ts';
import { ImportReview } from './ImportReview.tsx';
import { readPriceList, type PriceListInput } from './readPriceList.ts';
import { RecognitionProgress } from './RecognitionProgress.tsx';

interface PriceListReaderProps {
  name: string;
  /** Keep its identity stable, or it is read again. */
  input: PriceListInput;
  /** Offered when `input` cannot be read. */
  retryButton: ButtonProps;
  onCancel: () => void;
}

/** Reads a price list and then shows its review. */
export function PriceListReader({
  name,
  input,
  retryButton,
  onCancel,
}: PriceListReaderProps): ReactElement {
  const services = usePlatformServices();
  const task = useTask(
    useCallback(
      (options: TaskOptions) => readPriceList(services, input, options),
      [services, input],
    ),
  );
  const query = combineQueries(useProductListQuery(), useProfileQuery());

  if (task.status === 'running') {
    return task.progress ? (
      <RecognitionProgress {...task.progress} onCancel={onCancel} />
    ) : (
      <Skeleton />
    );
  }
  if (task.status === 'failed') {
    const message =
      task.error instanceof PriceListError
        ? task.error.message
        : 'It couldn’t be opened on this device. Try another file or picture.';
    return (
      <EmptyState icon={FileX} tone="attention" title="We couldn’t read this" message={message}>
        <Button {...retryButton} />
      </EmptyState>
    );
  }
  return (
    <QueryContent query={query}>
      {([{ items }, { currency }]) => (
        <ImportReview
          name={name}
          table={task.result}
          isRecognized={input.kind !== 'table'}
          products={items}
          currency={currency}
        />
      )}
    </QueryContent>
  );
}
