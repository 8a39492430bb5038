import { useTranslation } from 'react-i18next';

import type { Area } from '@/api/generated/types.gen';
import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';

import { ALL_AREAS, AREA_APPEARANCE, joinAreaNames, sortAreas } from '../areas';

/** Lists the areas of a grant, and names those outside it. */
export function AreaSection({ title, areas }: { title: string; areas: Area[] }) {
  const { t } = useTranslation('sharing');
  const excludedAreas = ALL_AREAS.filter((area) => !areas.includes(area));
  return (
    <Section title={title}>
      <ListCard>
        {sortAreas(areas).map((area) => (
          <ListRow
            key={area}
            title={t(`areas.${area}.name`)}
            subtitle={t(`areas.${area}.description`)}
            leading={<IconTile {...AREA_APPEARANCE[area]} />}
          />
        ))}
      </ListCard>
      {excludedAreas.length > 0 && (
        <AppText variant="secondary" color="muted">
          {t('carers.notShared', { names: joinAreaNames(excludedAreas) })}
        </AppText>
      )}
    </Section>
  );
}
