import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { PageTitle } from '@/components/PageTitle';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/screen/Screen';
import { QueryState } from '@/components/states';
import { useBackButton } from '@/components/useBackButton';
import { completeDraft } from '@/records/drafts';
import { useDraftForm } from '@/records/editor/useDraftForm';
import { type InitialDraft, useInitialDraft } from '@/records/editor/useInitialDraft';
import { useLocalMutation } from '@/session/localData';
import { spacing } from '@/theme/tokens';

import { type Answers, answersSchema, getInitialAnswers, saveAnswers } from './answers';
import { STEPS_BY_ROLE } from './steps';

export function OnboardingScreen() {
  const query = useInitialDraft<'profiles', Answers>({
    table: 'profiles',
    draftKey: 'onboarding',
    getInitialValues: getInitialAnswers,
  });
  return (
    <QueryState query={query}>{(draft) => <OnboardingSteps initialDraft={draft} />}</QueryState>
  );
}

function OnboardingSteps({ initialDraft }: { initialDraft: InitialDraft<'profiles', Answers> }) {
  const { t } = useTranslation(['onboarding', 'common']);
  const { form } = useDraftForm(initialDraft, answersSchema);
  const [stepIndex, setStepIndex] = useState(0);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const steps = STEPS_BY_ROLE[useWatch({ control: form.control, name: 'role' })];
  const { key, fields, Fields } = steps[stepIndex]!;
  const isLastStep = stepIndex === steps.length - 1;
  const progressLabel = t('common:step', { current: stepIndex + 1, total: steps.length });

  const saveMutation = useLocalMutation(async (store, answers: Answers) => {
    await saveAnswers(store, answers);
    await completeDraft(store, initialDraft.draft);
  });

  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  useBackButton(stepIndex > 0 ? showPreviousStep : null);

  async function submitStep() {
    if (isLastStep) await form.handleSubmit((answers) => saveMutation.mutate(answers))();
    else if (await form.trigger(fields)) setStepIndex(stepIndex + 1);
  }

  return (
    <Screen
      header={
        <Column gap="xs" style={{ padding: spacing.lg, paddingTop: spacing.xl }}>
          <AppText role="heading" variant="secondaryLabel" color="muted">
            {progressLabel}
          </AppText>
          <ProgressBar fraction={(stepIndex + 1) / steps.length} label={progressLabel} />
        </Column>
      }
      footer={
        <>
          <Button
            label={isLastStep ? t('finish') : t('common:continue')}
            isLoading={saveMutation.isPending}
            onPress={submitStep}
          />
          {/* Above the keyboard, it would cover the suggested diagnoses. */}
          {stepIndex > 0 && !isKeyboardVisible && (
            <Button label={t('common:back')} variant="plain" onPress={showPreviousStep} />
          )}
        </>
      }
    >
      <PageTitle title={t(`${key}.title`)} subtitle={t(`${key}.subtitle`)} />
      <Fields form={form} />
    </Screen>
  );
}
