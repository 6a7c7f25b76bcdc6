import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { IDEA_ICONS } from '@/constants/ideaIcons';
import { SECTOR_STYLES } from '@/constants/sectorStyles';
import { CATALOGUE, type IdeaId } from '@/domain/ideas/catalogue';
import { SECTOR_BY_CATEGORY } from '@/domain/scan/sectors';

export function IdeaIconTile({ ideaId }: { ideaId: IdeaId }): ReactElement {
  const { color } = SECTOR_STYLES[SECTOR_BY_CATEGORY[CATALOGUE[ideaId].category]];
  return <IconTile icon={IDEA_ICONS[ideaId]} color={color} />;
}
