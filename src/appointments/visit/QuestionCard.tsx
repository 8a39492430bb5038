import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { zQuestionContent } from '@/api/generated/zod.gen';
import { AttachmentList } from '@/attachments/components/AttachmentList';
import { useAttachments } from '@/attachments/hooks/useAttachments';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Column } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import { AnsweredIcon } from '@/questions/components/AnsweredIcon';
import { getOrigin } from '@/questions/links';
import type { LinkedQuestion } from '@/questions/queries';
import { type Question, saveAnswer, toggleAnswered } from '@/questions/repository';
import { AutoSavedField } from '@/records/AutoSavedField';
import { useLocalMutation } from '@/session/localData';
import { spacing } from '@/theme/tokens';

/** A question in large type, with its files, to tick and answer. */
export function QuestionCard({ item }: { item: LinkedQuestion }) {
  const { t } = useTranslation('questions');
  const { question } = item;
  const isStacked = useIsNarrowLayout();
  const { data: attachments = [] } = useAttachments(question.id);
  const toggleMutation = useLocalMutation(toggleAnswered);
  const origin = getOrigin(item);
  return (
    <ListCard>
      <Touchable
        role="checkbox"
        aria-checked={question.answered}
        onPress={() => {
          void Haptics.selectionAsync();
          toggleMutation.mutate(question);
        }}
        style={[styles.content, !isStacked && styles.row]}
      >
        <AnsweredIcon isAnswered={question.answered} size={34} />
        <Column gap="xs" style={styles.text}>
          <AppText variant="section" style={!isStacked && styles.question}>
            {question.text}
          </AppText>
          {origin && <AppText color="muted">{t('from', { title: origin.title })}</AppText>}
        </Column>
      </Touchable>
      {attachments.length > 0 && <AttachmentList attachments={attachments} canEdit={false} />}
      <AnswerField question={question} />
    </ListCard>
  );
}

function AnswerField({ question: { id, text, answer } }: { question: Question }) {
  const { t } = useTranslation('questions');
  const [isOpen, setIsOpen] = useState(answer !== null);
  if (!isOpen) {
    return (
      <Button
        label={t('writeAnswer')}
        accessibilityLabel={t('writeAnswerTo', { text })}
        icon="pencil-outline"
        variant="plain"
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <View style={styles.content}>
      <AutoSavedField
        label={t('fields.answer')}
        aria-label={t('answerTo', { text })}
        autoFocus={answer === null}
        initialText={answer}
        schema={zQuestionContent.shape.answer}
        saveText={(store, baseText, newText) => saveAnswer(store, id, baseText, newText)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, gap: spacing.md },
  row: { flexDirection: 'row' },
  text: { flexShrink: 1 },
  question: { fontSize: 24, lineHeight: 32, fontWeight: '600' },
});
