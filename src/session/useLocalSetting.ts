import { type LocalSetting, readSetting, writeSetting } from '@/db/localSettings';

import { useLocalMutation, useLocalQuery } from './localData';

/** The value is undefined until it has been read. */
export function useLocalSetting<Value>(
  setting: LocalSetting<Value>,
): [value: Value | undefined, setValue: (value: Value) => void] {
  const query = useLocalQuery(['setting', setting.key], ({ db }) => readSetting(db, setting));
  const mutation = useLocalMutation(({ db }, value: Value) => writeSetting(db, setting, value));
  return [query.data, mutation.mutate];
}
