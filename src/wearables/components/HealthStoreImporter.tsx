import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { readSetting } from '@/db/localSettings';
import { useStore } from '@/session/localData';
import { OwnDataScope } from '@/session/PatientContext';

import { HEALTH_STORE_CONNECTION, isImportDue } from '../healthStoreImport';
import { useHealthStoreImport } from '../hooks/useHealthStoreImport';

/** Imports into the account's own diary on start and on foregrounding. Renders nothing. */
export function HealthStoreImporter() {
  return (
    <OwnDataScope>
      <AutomaticImport />
    </OwnDataScope>
  );
}

function AutomaticImport() {
  const { db } = useStore();
  const { mutate: startImport } = useHealthStoreImport();

  useEffect(() => {
    async function importIfDue(): Promise<void> {
      if (isImportDue(await readSetting(db, HEALTH_STORE_CONNECTION))) startImport();
    }
    void importIfDue();
    return focusManager.subscribe((isFocused) => isFocused && importIfDue());
  }, [db, startImport]);

  return null;
}
