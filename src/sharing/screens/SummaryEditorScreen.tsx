import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createShareLink } from '@/api/generated/sdk.gen';
import { FormCard } from '@/forms/FormCard';
import { TextField } from '@/forms/TextField';
import { createResolver } from '@/forms/validation';
import { useStore } from '@/session/localData';

import { AreasField } from '../components/AreasField';
import { LifetimeField } from '../components/LifetimeField';
import { OnlineFormScreen } from '../components/OnlineFormScreen';
import { SummaryRangeFields } from '../components/SummaryRangeFields';
import { useSummaryPreview } from '../hooks/useSummaryPreview';
import { saveIssuedLink } from '../issuedLinks';
import { pushLocalChanges } from '../pushLocalChanges';
import { buildDefaultValues, type SummaryFormValues, summarySchema } from '../summaryForm';

export function SummaryEditorScreen() {
  const { t } = useTranslation('sharing');
  const store = useStore();
  const form = useForm<SummaryFormValues>({
    defaultValues: buildDefaultValues(),
    resolver: createResolver(summarySchema),
  });
  const preview = useSummaryPreview();
  const creation = useMutation({
    async mutationFn(body: SummaryFormValues) {
      await pushLocalChanges();
      const { data: link } = await createShareLink({ body });
      await saveIssuedLink(store, link);
      return link;
    },
  });

  const openPreview = form.handleSubmit((values) => {
    creation.reset();
    preview.mutate(values);
  });
  const createLink = form.handleSubmit((values) => {
    preview.reset();
    creation.mutate(values, { onSuccess: ({ id }) => router.replace(`/summaries/${id}`) });
  });

  return (
    <OnlineFormScreen
      title={t('summaries.screenTitle')}
      control={form.control}
      requestError={creation.error ?? preview.error}
      buttons={[
        {
          label: t('summaries.preview'),
          variant: 'tinted',
          isLoading: preview.isPending,
          onPress: openPreview,
        },
        { label: t('summaryForm.submit'), isLoading: creation.isPending, onPress: createLink },
      ]}
    >
      <FormCard>
        <AreasField
          control={form.control}
          name="areas"
          label={t('summaryForm.areasLabel')}
          hint={t('summaryForm.areasHint')}
        />
      </FormCard>
      <FormCard>
        <SummaryRangeFields form={form} />
      </FormCard>
      <FormCard>
        <LifetimeField control={form.control} />
        <TextField
          control={form.control}
          name="label"
          label={t('summaryForm.label')}
          hint={t('summaryForm.labelHint')}
          isOptional
        />
      </FormCard>
    </OnlineFormScreen>
  );
}
