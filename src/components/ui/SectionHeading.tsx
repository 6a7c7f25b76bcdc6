import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <Text variant="overline" role="heading" className="mt-3 px-0.5">
      {title}
    </Text>
  );
}

/** A heading with a caption, placed above the first row of a list's second section. */
export function ListSectionHeading({ title, note }: { title: string; note: string }): ReactElement {
  return (
    <View className="mb-3 gap-0.5">
      <SectionHeading title={title} />
      <Text variant="caption" className="px-0.5">
        {note}
      </Text>
    </View>
  );
}
