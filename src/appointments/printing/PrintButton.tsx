import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { toFileName } from '@/attachments/files/fileNames';
import { showErrorDialog } from '@/attachments/messages';
import { Button } from '@/components/Button';
import { showDialog } from '@/components/overlays/dialog';
import { useAppointmentQuestions } from '@/questions/hooks';
import { useServices } from '@/services/ServicesContext';

import type { Appointment } from '../repository';
import { renderQuestionList } from './questionList';

/** Prints or shares the appointment's questions. Hidden if it has none. */
export function PrintButton({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation('appointments');
  const { printer } = useServices();
  const { data: items = [] } = useAppointmentQuestions(appointment.id);
  const outputMutation = useMutation({
    async mutationFn(output: 'print' | 'share') {
      const document = renderQuestionList(appointment, items);
      if (output === 'print') return printer.printHtml(document);
      const title = t('print.heading', { title: appointment.title });
      return printer.sharePdf(document, toFileName({ title, mimeType: 'application/pdf' }));
    },
    onError: () => showErrorDialog(t('print.failedTitle'), t('print.failedMessage')),
  });

  async function chooseOutput() {
    const output = await showDialog({
      title: t('print.title'),
      message: t('print.message'),
      choices: [
        { value: 'print', label: t('print.print') },
        { value: 'share', label: t('print.share'), variant: 'tinted' },
      ],
    });
    if (output) outputMutation.mutate(output);
  }

  if (items.length === 0) return null;
  return (
    <Button
      label={t('print.title')}
      icon="printer-outline"
      variant="plain"
      isCompact
      isLoading={outputMutation.isPending}
      onPress={chooseOutput}
    />
  );
}
