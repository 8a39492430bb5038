import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { NotFoundState } from '@/components/states';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('appName')} />}>
      <NotFoundState />
    </Screen>
  );
}
