import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useAccount } from '@/session/AccountContext';
import { useRecord } from '@/session/localData';
import { spacing } from '@/theme/tokens';

import { useSaveToggle } from '../hooks/savedTrials';
import { getQuestionId, type TrialReference } from '../repository';

export function SaveButton({ trial }: { trial: TrialReference }) {
  const { t } = useTranslation('trials');
  const { isSaved, toggleSaved } = useSaveToggle(trial);
  const questionId = getQuestionId(useAccount().accountId, trial.trialId);
  // It is absent if it was deleted, or while a carer has a patient's diary selected.
  const question = useRecord('questions', questionId).data;

  if (!isSaved)
    return <Button icon="bookmark-outline" label={t('saved.save')} onPress={toggleSaved} />;
  if (!question) {
    return (
      <Button icon="bookmark" variant="tinted" label={t('saved.remove')} onPress={toggleSaved} />
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.mainButton}>
        <Button
          variant="tinted"
          label={t('saved.openQuestion')}
          onPress={() => router.push(`/questions/${questionId}`)}
        />
      </View>
      <IconButton
        icon="bookmark"
        variant="tinted"
        label={t('saved.remove')}
        onPress={toggleSaved}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mainButton: { flex: 1 },
});
