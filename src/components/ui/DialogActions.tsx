import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './Button';

type Action = ComponentProps<typeof Button>;

/** The two buttons that end a dialog. */
export function DialogActions({
  cancel,
  confirm,
}: {
  cancel: Action;
  confirm: Action;
}): ReactElement {
  return (
    <View className="flex-row gap-2.5">
      <Button variant="secondary" className="flex-1" {...cancel} />
      <Button className="flex-1" {...confirm} />
    </View>
  );
}
