import { Stack } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { AppText } from '@/components/AppText';
import type { ButtonProps } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { confirmDestructiveAction, useDialog } from '@/components/overlays/dialog';
import { goBack, StackHeader } from '@/components/screen/headers';
import { useBackButton } from '@/components/useBackButton';

import { ButtonRow } from './ButtonRow';
import { OwnDataScreen } from './OwnDataScreen';
import { OwnDiaryNotice } from './OwnDiaryNotice';
import { SharingErrorNotice } from './SharingErrorNotice';

interface OnlineFormScreenProps<Values extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  control: Control<Values, unknown, Output>;
  buttons: ButtonProps[];
  requestError: unknown;
}

/** A form that is sent straight to the server. It has no draft, so it asks before closing. */
export function OnlineFormScreen<Values extends FieldValues, Output>({
  title,
  control,
  buttons,
  requestError,
  children,
}: OnlineFormScreenProps<Values, Output>) {
  const { t } = useTranslation(['sharing', 'common', 'forms']);
  const { isDirty, errors } = useFormState({ control });
  const isOnline = useIsOnline();
  const { dialog } = useDialog();
  useBackButton(dialog ? null : closeForm);

  async function closeForm() {
    const canClose =
      !isDirty ||
      (await confirmDestructiveAction({
        title: t('unsavedForm.title'),
        message: t('unsavedForm.message'),
        confirmLabel: t('unsavedForm.confirm'),
      }));
    if (canClose) goBack();
  }

  return (
    <OwnDataScreen
      header={<StackHeader title={title} dismissal="close" onDismiss={closeForm} />}
      footer={
        <>
          {isOnline ? (
            <SharingErrorNotice error={requestError} />
          ) : (
            <Notice tone="amber" icon="wifi-off" message={t('common:needsInternet.title')} />
          )}
          {Object.keys(errors).length > 0 && (
            <AppText variant="secondaryLabel" color="red" isCentered>
              {t('forms:checkFields')}
            </AppText>
          )}
          <ButtonRow buttons={buttons.map((button) => ({ ...button, isDisabled: !isOnline }))} />
        </>
      }
    >
      <Stack.Screen options={{ gestureEnabled: !isDirty }} />
      <OwnDiaryNotice />
      {children}
    </OwnDataScreen>
  );
}
