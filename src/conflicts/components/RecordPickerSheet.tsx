import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Parent } from '@/attachments/repository';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { SegmentedControl } from '@/components/SegmentedControl';
import { QueryState } from '@/components/states';
import { formatDate } from '@/i18n/format';
import { useLocalQuery } from '@/session/localData';

import { DIARY_RECORD_TYPES, type DiaryRecordType, listRecentRecords } from '../recentRecords';

interface RecordPickerSheetProps {
  initialType: DiaryRecordType;
  onSelect(parent: Parent): void;
  onClose(): void;
}

export function RecordPickerSheet({ initialType, onSelect, onClose }: RecordPickerSheetProps) {
  const { t } = useTranslation('conflicts');
  const [parentType, setParentType] = useState(initialType);
  const query = useLocalQuery(['recentRecords', parentType], (store) =>
    listRecentRecords(store, parentType),
  );
  return (
    <Sheet title={t('orphans.pickerTitle')} onClose={onClose}>
      <SegmentedControl
        options={DIARY_RECORD_TYPES.map((value) => ({ value, label: t(`orphans.types.${value}`) }))}
        value={parentType}
        onChange={setParentType}
      />
      <QueryState query={query}>
        {(records) =>
          records.length === 0 ? (
            <Notice message={t('orphans.noRecords')} />
          ) : (
            <ListCard>
              {records.map(({ id, title, date }) => (
                <ListRow
                  key={id}
                  title={title}
                  subtitle={formatDate(date)}
                  onPress={() => onSelect({ parentType, parentId: id })}
                />
              ))}
            </ListCard>
          )
        }
      </QueryState>
    </Sheet>
  );
}
