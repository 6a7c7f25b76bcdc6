import type { PropsWithChildren, ReactNode } from 'react';

/** The real component listens to shared values, which the router's Reanimated mock cannot do. */
export default function Swipeable({ children }: PropsWithChildren): ReactNode {
  return children;
}
