import type { ReactElement } from 'react';

import { Text } from './Text';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <Text variant="overline" role="heading" className="mt-3 px-0.5">
      {title}
    </Text>
  );
}
