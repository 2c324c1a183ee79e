import { useNavigation } from '@react-navigation/native';
import type { ImportResult } from '@shop/core/api/import';
import { buildImportCommit } from '@shop/core/import/buildImportCommit';
import type { ReviewedRow } from '@shop/core/import/reviewRows';
import { useEffect, useState, type ReactElement } from 'react';
import { describeError, isApiError } from '../../connection/describeError.ts';
import { useMutation } from '../../connection/useMutation.ts';
import { formatCount } from '../../format/numbers.ts';
import { DiscardGuard } from '../../forms/DiscardGuard.tsx';
import { Button } from '../../ui/Button.tsx';
import { ScreenFooter } from '../../ui/Screen.tsx';
import { useShowToast } from '../../ui/toast/useShowToast.ts';

const CONFLICT_MESSAGE =
  'Some products changed in the meantime, so nothing was saved. Check the rows and save again.';

function describeResult({ createdCount, updatedCount }: ImportResult): string {
  if (createdCount === 0) return `${formatCount(updatedCount, 'product')} updated`;
  return `${formatCount(createdCount, 'product')} added${updatedCount > 0 ? `, ${updatedCount} updated` : ''}`;
}

interface SaveImportFooterProps {
  rows: ReviewedRow[];
  currency: string;
  /** Makes the screen ask before it closes without saving. */
  hasUnsavedWork: boolean;
}

/** Commits the valid, included rows and closes the screen. */
export function SaveImportFooter({
  rows,
  currency,
  hasUnsavedWork,
}: SaveImportFooterProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [isSaved, setIsSaved] = useState(false);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const save = useMutation({
    sendRequest: (client) => client.commitImport(buildImportCommit(rows, currency)),
    successMessage: describeResult,
    onSuccess: () => setIsSaved(true),
    onError: (error) =>
      showToast(
        'error',
        isApiError(error, 'version_conflict') ? CONFLICT_MESSAGE : describeError(error),
      ),
  });

  const rowCount = rows.filter(({ status }) => status === 'new' || status === 'update').length;
  return (
    <ScreenFooter>
      <Button
        label={rowCount === 0 ? 'Nothing to save' : `Save ${formatCount(rowCount, 'row')}`}
        onPress={save.run}
        isBusy={save.isPending}
        isDisabled={save.isDisabled || rowCount === 0}
      />
      <DiscardGuard isActive={hasUnsavedWork && !isSaved} />
    </ScreenFooter>
  );
}
