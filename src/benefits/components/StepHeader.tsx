import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { goBack, StackHeader } from '@/components/screen/headers';
import { useBackButton } from '@/components/useBackButton';
import { spacing } from '@/theme/tokens';

interface StepHeaderProps {
  title: string;
  stepIndex: number;
  stepCount: number;
  onStepChange(stepIndex: number): void;
}

/** Back goes to the previous step, or leaves from the first. Close leaves from any later step. */
export function StepHeader({ title, stepIndex, stepCount, onStepChange }: StepHeaderProps) {
  const { t } = useTranslation();
  const showPreviousStep = stepIndex > 0 ? () => onStepChange(stepIndex - 1) : null;
  const progressLabel = t('step', { current: stepIndex + 1, total: stepCount });
  useBackButton(showPreviousStep);
  return (
    <>
      <StackHeader title={title} onDismiss={showPreviousStep ?? goBack}>
        {stepIndex > 0 && <IconButton icon="close" label={t('close')} onPress={goBack} />}
      </StackHeader>
      <Column gap="xs" style={styles.progress}>
        <ProgressBar fraction={(stepIndex + 1) / stepCount} label={progressLabel} />
        <AppText variant="secondaryLabel" color="muted">
          {progressLabel}
        </AppText>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
