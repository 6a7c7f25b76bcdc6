import type { CustomerGroup } from '@/domain/ideas/catalogue';

import type { ColorName } from './colors';

export const GROUP_COLORS: Record<CustomerGroup, ColorName> = {
  students: 'blue',
  officeWorkers: 'violet',
  families: 'green',
  commuters: 'ochre',
};
