import { isFuture } from 'date-fns';

import type { IssuedShareLink } from '@/api/generated/types.gen';
import { type LocalSetting, readSetting, writeSetting } from '@/db/localSettings';
import type { Store } from '@/db/store';

/** The server stores only each token's hash, so this is the only copy of a link's URL. */
const ISSUED_LINKS: LocalSetting<IssuedShareLink[]> = { key: 'issuedShareLinks', defaultValue: [] };

export async function saveIssuedLink({ db }: Store, link: IssuedShareLink): Promise<void> {
  const links = await readSetting(db, ISSUED_LINKS);
  const unexpiredLinks = links.filter(({ expiresAt }) => isFuture(expiresAt));
  await writeSetting(db, ISSUED_LINKS, [...unexpiredLinks, link]);
}

/** Resolves to null if another device created linkId. */
export async function getLinkUrl({ db }: Store, linkId: string): Promise<string | null> {
  const links = await readSetting(db, ISSUED_LINKS);
  return links.find(({ id }) => id === linkId)?.url ?? null;
}
