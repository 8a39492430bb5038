import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { requestCode } from '@/api/generated/sdk.gen';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { PageTitle } from '@/components/PageTitle';
import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { FormCard } from '@/forms/FormCard';
import { TextField } from '@/forms/TextField';
import { createResolver } from '@/forms/validation';

// The generated schema uses zod's default pattern, which refuses accented addresses.
const emailSchema = z.object({ email: z.email({ pattern: z.regexes.unicodeEmail }).toLowerCase() });

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation('auth');
  const form = useForm({
    defaultValues: { email: initialEmail },
    resolver: createResolver(emailSchema),
  });
  const request = useMutation({
    mutationFn: (email: string) => requestCode({ body: { email } }),
    onSuccess: (_response, email) => onCodeSent(email),
  });
  const submitForm = form.handleSubmit(({ email }) => request.mutate(email));

  return (
    <Screen
      header={<StackHeader title={t('signIn')} />}
      footer={
        <Button label={t('email.submit')} isLoading={request.isPending} onPress={submitForm} />
      }
    >
      <PageTitle title={t('email.title')} subtitle={t('email.subtitle')} />
      <FormCard>
        <TextField
          control={form.control}
          name="email"
          label={t('email.label')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={() => submitForm()}
        />
      </FormCard>
      <ErrorNotice error={request.error} onRetry={submitForm} />
    </Screen>
  );
}
