import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { IDEA_ICONS } from '@/constants/ideaIcons';
import { getCategoryStyle } from '@/constants/sectorStyles';
import { CATALOGUE, type IdeaId } from '@/domain/ideas/catalogue';

export function IdeaIconTile({ ideaId }: { ideaId: IdeaId }): ReactElement {
  const { color } = getCategoryStyle(CATALOGUE[ideaId].category);
  return <IconTile icon={IDEA_ICONS[ideaId]} color={color} />;
}
