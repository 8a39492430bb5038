import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { TabHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import { usePatient } from '@/session/PatientContext';
import { spacing } from '@/theme/tokens';

import { AppointmentList } from '../components/AppointmentList';
import { MedicationList } from '../components/MedicationList';
import { QuestionList } from '../components/QuestionList';
import { TreatmentList } from '../components/TreatmentList';
import { SearchResults } from '../search/SearchResults';
import { DIARY_TABS, type DiaryTab } from '../tabs';

const MAX_SEARCH_LENGTH = 200;

const LISTS = {
  treatments: TreatmentList,
  appointments: AppointmentList,
  medications: MedicationList,
  questions: QuestionList,
};

export function DiaryScreen() {
  const { t } = useTranslation(['diary', 'common']);
  const patient = usePatient();
  const [selectedTab, setSelectedTab] = useState<DiaryTab>('appointments');
  const [searchText, setSearchText] = useState('');
  // Fixed tabs that wrap onto several lines would leave little room for the list.
  const scrollsTabs = useIsNarrowLayout();
  const readableTabs = DIARY_TABS.filter(patient.canRead);
  const tab = readableTabs.includes(selectedTab) ? selectedTab : readableTabs[0];

  if (!tab) {
    return (
      <Screen header={<TabHeader title={t('common:tabs.diary')} />}>
        <EmptyState
          icon="lock-outline"
          tone="muted"
          title={t('notShared.title')}
          message={t('notShared.message')}
        />
      </Screen>
    );
  }

  const List = LISTS[tab];
  const isSearching = searchText.trim() !== '';
  const tabs = (
    <SegmentedControl
      options={readableTabs.map((value) => ({ value, label: t(`tables.${value}`) }))}
      value={tab}
      onChange={setSelectedTab}
    />
  );
  return (
    <ScreenFrame
      header={
        <TabHeader title={t('common:tabs.diary')}>
          <IconButton
            icon="folder-outline"
            label={t('allFiles')}
            onPress={() => router.push('/files')}
          />
          {patient.canWrite(tab) && !isSearching && (
            <IconButton
              icon="plus"
              variant="filled"
              label={t('common:add')}
              onPress={() => router.push(`/${tab}/new`)}
            />
          )}
        </TabHeader>
      }
    >
      <Column style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }}>
        <SearchField
          label={t('search.label')}
          value={searchText}
          maxLength={MAX_SEARCH_LENGTH}
          onChangeText={setSearchText}
        />
        {!isSearching && !scrollsTabs && tabs}
      </Column>
      {isSearching ? (
        <SearchResults key={patient.id} searchText={searchText} />
      ) : (
        <List key={patient.id} header={scrollsTabs && tabs} />
      )}
    </ScreenFrame>
  );
}
