import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Projection } from '@/domain/money/types';
import { splitProfitRange } from '@/utils/describeMoney';

interface ProfitRangeProps {
  projection: Projection;
  /** The font size and line height. */
  className: string;
}

/** The monthly profit range, with a loss in red. */
export function ProfitRange({ projection, className }: ProfitRangeProps): ReactElement {
  const { loss, rest } = splitProfitRange(projection);
  return (
    <Text variant="heading" className={className}>
      {loss ? <NativeText className="text-danger">{loss}</NativeText> : null}
      {rest}
    </Text>
  );
}
