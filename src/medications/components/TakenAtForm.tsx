import { millisecondsInMinute } from 'date-fns/constants';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { zDoseLogContent } from '@/api/generated/zod.gen';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DateTimeField } from '@/forms/DateTimeField';
import { createResolver } from '@/forms/validation';
import { t } from '@/i18n';

const FUTURE_TOLERANCE_MS = 5 * millisecondsInMinute;

const takenAtSchema = z.object({
  takenAt: z
    .number()
    .refine((takenAt) => takenAt <= Date.now() + FUTURE_TOLERANCE_MS, {
      error: () => t('medications:dose.takenInFuture'),
    })
    .refine((takenAt) => zDoseLogContent.shape.takenAt.safeParse(takenAt).success),
});

interface TakenAtFormProps {
  defaultTakenAt: number;
  /** The first is the main action. */
  actions: { label: string; onSubmit(takenAt: number): void }[];
}

export function TakenAtForm({ defaultTakenAt, actions }: TakenAtFormProps) {
  const { control, handleSubmit } = useForm({
    defaultValues: { takenAt: defaultTakenAt },
    resolver: createResolver(takenAtSchema),
  });
  return (
    <Card>
      <DateTimeField control={control} name="takenAt" label={t('medications:dose.takenAtLabel')} />
      {actions.map(({ label, onSubmit }, index) => (
        <Button
          key={label}
          label={label}
          variant={index === 0 ? 'filled' : 'tinted'}
          onPress={handleSubmit(({ takenAt }) => onSubmit(takenAt))}
        />
      ))}
    </Card>
  );
}
