import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { createTextSchema } from '@shop/core/api/common';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { combineQueries } from '../../connection/combineQueries.ts';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { getButtonState } from '../../connection/useMutation.ts';
import { formatCount } from '../../format/numbers.ts';
import { DiscardGuard } from '../../forms/DiscardGuard.tsx';
import { FormTextField } from '../../forms/fields.tsx';
import { FormLoader } from '../../forms/FormLoader.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Screen, ScreenFooter, ScrollContent } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { StepList } from '../../ui/StepList.tsx';
import { useProductListQuery } from '../products/queries.ts';
import { useProfileQuery } from '../profile/queries.ts';
import { CheckDraftCard } from './CheckDraftCard.tsx';
import { MAX_RULES_LENGTH, type DraftRequest } from './draftChecks.ts';
import { useCheckDrafts, type DraftFailure } from './useCheckDrafts.ts';

const TITLE = 'Setup assistant';

const FAILURE_MESSAGES: Record<DraftFailure, string> = {
  model_failed: 'The assistant couldn’t draft that. Try again with shorter sentences.',
  no_checks: 'The assistant found no rule about age, terms, a licence or ID. Try other words.',
};

const STEPS = [
  { title: 'Describe your rules', subtitle: 'About age, terms, a licence or ID.' },
  { title: 'Review each draft', subtitle: 'Edit it, then accept or reject it.' },
  { title: 'Save', subtitle: 'Nothing changes until you do.' },
];

const rulesFormSchema = z.object({
  rules: createTextSchema(MAX_RULES_LENGTH).min(1, 'Describe a rule first.'),
});

function SetupAssistant({ products, language }: Omit<DraftRequest, 'rules'>): ReactElement {
  const navigation = useNavigation();
  const { drafts, acceptedCount, failure, isSaved, generation, save, decideDraft } =
    useCheckDrafts();
  const form = useForm({ resolver: zodResolver(rulesFormSchema), defaultValues: { rules: '' } });
  const submitRules = form.handleSubmit(({ rules }) => {
    Keyboard.dismiss();
    generation.run({ rules, products, language });
  });
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const hasDrafts = drafts.length > 0;
  return (
    <Screen width="form">
      <ScreenHeader title={TITLE} dismissal="cancel" />
      <OfflineBanner />
      <ScrollContent>
        <Card isPadded>
          <FormTextField
            control={form.control}
            name="rules"
            label="Your rules"
            placeholder="For example: Customers must be 21 to buy tinctures. Everyone accepts our terms."
            hint="What you write here stays on this device."
            lengthLimit={MAX_RULES_LENGTH}
            multiline
          />
          <Button
            label={hasDrafts ? 'Draft again' : 'Draft'}
            icon={Sparkles}
            variant={hasDrafts ? 'secondary' : 'primary'}
            isBusy={generation.isPending}
            onPress={() => void submitRules()}
          />
        </Card>
        {failure && <Notice tone="attention" message={FAILURE_MESSAGES[failure]} />}
        {!hasDrafts && <StepList steps={STEPS} />}
        {drafts.map((draft) => (
          <CheckDraftCard
            key={draft.id}
            draft={draft}
            onDecide={(decision) => decideDraft(draft.id, decision)}
          />
        ))}
      </ScrollContent>
      {acceptedCount > 0 && (
        <ScreenFooter>
          <Button
            label={`Save ${formatCount(acceptedCount, 'check')}`}
            onPress={save.run}
            {...getButtonState(save)}
          />
        </ScreenFooter>
      )}
      <DiscardGuard isActive={(form.formState.isDirty || hasDrafts) && !isSaved} />
    </Screen>
  );
}

export function SetupAssistantScreen(): ReactElement {
  return (
    <FormLoader title={TITLE} query={combineQueries(useProductListQuery(), useProfileQuery())}>
      {([{ items }, { language }]) => <SetupAssistant products={items} language={language} />}
    </FormLoader>
  );
}
