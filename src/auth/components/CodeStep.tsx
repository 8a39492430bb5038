import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { hasErrorCode } from '@/api/errors';
import { requestCode, verifyCode } from '@/api/generated/sdk.gen';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { showToast } from '@/components/overlays/toast';
import { PageTitle } from '@/components/PageTitle';
import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { FormCard } from '@/forms/FormCard';
import { TextField } from '@/forms/TextField';
import { createResolver } from '@/forms/validation';
import { useServices } from '@/services/ServicesContext';
import { startSession } from '@/session/lifecycle';
import { useSession } from '@/session/sessionStore';
import { spacing, typography } from '@/theme/tokens';

const CODE_LENGTH = 6;

export function CodeStep({ email, onBack }: { email: string; onBack(): void }) {
  const { t } = useTranslation('auth');
  const services = useServices();
  const form = useForm({
    defaultValues: { code: '' },
    resolver: createResolver(z.object({ code: z.string().length(CODE_LENGTH, t('code.invalid')) })),
  });
  const verification = useMutation({
    async mutationFn(code: string) {
      // If a server restore lost the account, this keeps its id and so this phone's database.
      const previousToken = useSession.getState().account?.token;
      const { data } = await verifyCode({ body: { email, code, previousToken } });
      await startSession(services, { accountId: data.profile.id, email, token: data.token });
    },
  });
  const resend = useMutation({
    mutationFn: () => requestCode({ body: { email } }),
    onSuccess() {
      form.reset();
      verification.reset();
      showToast(t('code.resent'));
    },
  });
  const submitForm = form.handleSubmit(({ code }) => verification.mutate(code));

  function retryVerification() {
    if (!hasErrorCode(verification.error, 'invalid_code')) return void submitForm();
    // Sending the same code again would only count towards the lock.
    verification.reset();
    form.setValue('code', '');
    form.setFocus('code');
  }

  function changeCode(text: string) {
    const digits = text.replace(/\D/g, '');
    form.setValue('code', digits);
    if (digits.length === CODE_LENGTH && !verification.isPending) void submitForm();
  }

  return (
    <Screen
      header={<StackHeader title={t('signIn')} onDismiss={onBack} />}
      footer={
        <Button label={t('signIn')} isLoading={verification.isPending} onPress={submitForm} />
      }
    >
      <PageTitle title={t('code.title')} subtitle={t('code.subtitle', { email })} />
      <FormCard>
        <TextField
          control={form.control}
          name="code"
          label={t('code.label')}
          hint={t('code.hint')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onChangeText={changeCode}
          style={styles.code}
        />
      </FormCard>
      <ErrorNotice error={verification.error} onRetry={retryVerification} />
      <ErrorNotice error={resend.error} onRetry={resend.mutate} />
      <Button
        label={t('code.resend')}
        variant="plain"
        isLoading={resend.isPending}
        onPress={resend.mutate}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: typography.title.fontSize,
    fontWeight: '600',
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
