import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { WrapRow } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { useLocalMutation } from '@/session/localData';

import type { LinkedQuestion } from '../queries';
import { moveQuestion } from '../repository';

interface ReorderListProps {
  appointmentId: string;
  items: LinkedQuestion[];
}

export function ReorderList({ appointmentId, items }: ReorderListProps) {
  const { t } = useTranslation('questions');
  const moveMutation = useLocalMutation((store, { id, offset }: { id: string; offset: -1 | 1 }) =>
    moveQuestion(store, appointmentId, id, offset),
  );
  return (
    <>
      <ListCard>
        {items.map(({ id, question: { text } }, index) => (
          <ListRow
            key={id}
            title={text}
            trailing={
              <WrapRow>
                <IconButton
                  icon="arrow-up"
                  variant="tinted"
                  label={t('reorder.up', { text })}
                  isDisabled={index === 0}
                  onPress={() => moveMutation.mutate({ id, offset: -1 })}
                />
                <IconButton
                  icon="arrow-down"
                  variant="tinted"
                  label={t('reorder.down', { text })}
                  isDisabled={index === items.length - 1}
                  onPress={() => moveMutation.mutate({ id, offset: 1 })}
                />
              </WrapRow>
            }
          />
        ))}
      </ListCard>
      <AppText variant="secondary" color="muted">
        {t('reorder.hint')}
      </AppText>
    </>
  );
}
