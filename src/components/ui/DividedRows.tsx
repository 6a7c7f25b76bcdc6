import { Children, type PropsWithChildren, type ReactNode } from 'react';

import { Divider } from './Divider';

/** Renders its children with a divider between each pair. */
export function DividedRows({ children }: PropsWithChildren): ReactNode {
  return Children.map(children, (child, index) => (
    <>
      {index > 0 && <Divider />}
      {child}
    </>
  ));
}
