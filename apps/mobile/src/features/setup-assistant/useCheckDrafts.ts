import type { CheckFields } from '@shop/core/api/checks';
import { unionWith } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useMutation, type Mutation } from '../../connection/useMutation.ts';
import { formatCount } from '../../format/numbers.ts';
import { useAsyncAction, type AsyncAction } from '../../ui/useAsyncAction.ts';
import type { CheckFormValues } from '../checks/useCheckForm.ts';
import { useOnDeviceAi } from '../settings/useOnDeviceAi.ts';
import { draftChecks, type DraftRequest } from './draftChecks.ts';

export type DraftDecision =
  { kind: 'undecided' | 'rejected' } | { kind: 'accepted'; fields: CheckFields };

export interface CheckDraft {
  /** Becomes the check's id, so saving again after a failure makes no duplicate. */
  id: string;
  values: CheckFormValues;
  decision: DraftDecision;
}

export type DraftFailure = 'model_failed' | 'no_checks';

interface CheckDrafts {
  drafts: CheckDraft[];
  acceptedCount: number;
  failure: DraftFailure | null;
  isSaved: boolean;
  generation: AsyncAction<DraftRequest>;
  save: Mutation;
  decideDraft: (draftId: string, decision: DraftDecision) => void;
}

function hasSameValues(first: CheckDraft, second: CheckDraft): boolean {
  return isEqual(first.values, second.values);
}

/** Keeps a current draft, with its edits and decision, if it is accepted or was drafted again. */
function mergeDrafts(currentDrafts: CheckDraft[], newDrafts: CheckDraft[]): CheckDraft[] {
  const retainedDrafts = currentDrafts.filter(
    (draft) =>
      draft.decision.kind === 'accepted' ||
      newDrafts.some((newDraft) => hasSameValues(draft, newDraft)),
  );
  return unionWith(retainedDrafts, newDrafts, hasSameValues);
}

/** Drafts are held in memory until `save` runs. */
export function useCheckDrafts(): CheckDrafts {
  const { languageModel } = useOnDeviceAi();
  const [drafts, setDrafts] = useState<CheckDraft[]>([]);
  const [failure, setFailure] = useState<DraftFailure | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const acceptedChecks = drafts.flatMap(({ id, decision }) =>
    decision.kind === 'accepted' ? { ...decision.fields, id } : [],
  );

  async function generateDrafts(request: DraftRequest): Promise<void> {
    if (!languageModel) throw new Error('The on-device language model became unavailable');
    setFailure(null);
    const newDrafts = (await draftChecks(languageModel, request)).map((values): CheckDraft => ({
      id: createUuid(),
      values,
      decision: { kind: 'undecided' },
    }));
    if (newDrafts.length === 0) return setFailure('no_checks');
    setDrafts((currentDrafts) => mergeDrafts(currentDrafts, newDrafts));
  }

  return {
    drafts,
    acceptedCount: acceptedChecks.length,
    failure,
    isSaved,
    generation: useAsyncAction(generateDrafts, () => setFailure('model_failed')),
    save: useMutation({
      async sendRequest(client) {
        for (const check of acceptedChecks) await client.createCheck(check);
      },
      successMessage: `${formatCount(acceptedChecks.length, 'check')} saved`,
      onSuccess: () => setIsSaved(true),
    }),
    decideDraft(draftId, decision) {
      setDrafts((currentDrafts) =>
        currentDrafts.map((draft) => (draft.id === draftId ? { ...draft, decision } : draft)),
      );
    },
  };
}
