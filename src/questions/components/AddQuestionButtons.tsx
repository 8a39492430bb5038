import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { WrapRow } from '@/components/Layout';
import { Notice } from '@/components/Notice';

import { useUnplannedQuestions } from '../hooks';
import { openNewQuestion } from '../navigation';

/** The ways to add a question to an upcoming appointment. */
export function AddQuestionButtons({ appointmentId }: { appointmentId: string }) {
  const { t } = useTranslation('questions');
  const { data: unplanned = [] } = useUnplannedQuestions();
  const openStarters = () => router.push(`/questions/starters?appointmentId=${appointmentId}`);
  return (
    <>
      {unplanned.length > 0 && (
        <Notice
          tone="amber"
          icon="comment-question-outline"
          message={t('unplanned.notice', { count: unplanned.length })}
          action={{ label: t('unplanned.show'), onPress: openStarters }}
        />
      )}
      <WrapRow>
        <View style={styles.button}>
          <Button
            label={t('newTitle')}
            icon="plus"
            variant="tinted"
            isCompact
            onPress={() => openNewQuestion('appointment', appointmentId)}
          />
        </View>
        <View style={styles.button}>
          <Button
            label={t('starters.open')}
            icon="lightbulb-outline"
            variant="tinted"
            isCompact
            onPress={openStarters}
          />
        </View>
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%' },
});
