import type { Services } from '@/services/types';

/** Returns the FileStorage path of one of the account's files. */
export function getAccountFilePath(accountId: string, fileName: string): string {
  return `${accountId}/${fileName}`;
}

export async function deleteAccountFiles(
  { fileStorage }: Services,
  accountId: string,
): Promise<void> {
  await fileStorage.deleteDirectory(accountId);
  await fileStorage.deleteOutgoingFile();
}
