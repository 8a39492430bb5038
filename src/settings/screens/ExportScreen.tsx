import { useTranslation } from 'react-i18next';

import { PageTitle } from '@/components/PageTitle';
import { ExportOptions } from '@/export/ExportOptions';
import { useExport } from '@/export/useExport';

import { SettingsPage } from '../components/SettingsPage';

export function ExportScreen() {
  const { t } = useTranslation('dataExport');
  const exporter = useExport();
  return (
    <SettingsPage title={t('title')}>
      <PageTitle title={t('heading')} subtitle={t('explanation')} />
      <ExportOptions exporter={exporter} />
    </SettingsPage>
  );
}
