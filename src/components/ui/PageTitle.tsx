import type { ReactElement } from 'react';

import { Text } from './Text';

interface PageTitleProps {
  text: string;
  /** The last words of the title, set in serif italic. */
  accent: string;
}

export function PageTitle({ text, accent }: PageTitleProps): ReactElement {
  return (
    <Text variant="title" role="heading">
      {text}{' '}
      <Text variant="title" className="font-accent">
        {accent}
      </Text>
    </Text>
  );
}
