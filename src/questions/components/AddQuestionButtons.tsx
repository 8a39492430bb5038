import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { WrapRow } from '@/components/Layout';

import { useUnplannedQuestions } from '../hooks';
import { openNewQuestion } from '../navigation';

/** The ways to add a question to an upcoming appointment. */
export function AddQuestionButtons({ appointmentId }: { appointmentId: string }) {
  const { t } = useTranslation('questions');
  const { data: unplanned = [] } = useUnplannedQuestions();
  const openStarters = () => router.push(`/questions/starters?appointmentId=${appointmentId}`);
  return (
    <WrapRow>
      <AddButton
        label={t('newTitle')}
        icon="plus"
        onPress={() => openNewQuestion('appointment', appointmentId)}
      />
      <AddButton label={t('starters.open')} icon="lightbulb-outline" onPress={openStarters} />
      {unplanned.length > 0 && (
        <AddButton label={t('unplanned.open')} icon="history" onPress={openStarters} />
      )}
    </WrapRow>
  );
}

function AddButton(props: ButtonProps) {
  return (
    <View style={styles.button}>
      <Button {...props} variant="tinted" isCompact />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%' },
});
