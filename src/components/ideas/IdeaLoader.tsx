import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';

import { PremiumGate } from '@/components/premium/PremiumGate';
import { ScanLoader } from '@/components/scan/ScanLoader';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { rankIdeas } from '@/domain/ideas/rankIdeas';
import type { Idea } from '@/domain/ideas/types';
import type { ScanResult } from '@/domain/scan/types';
import { useScanStore } from '@/stores/useScanStore';

export interface IdeaScreenProps {
  scan: ScanResult;
  idea: Idea;
}

interface IdeaLoaderProps {
  children: (props: IdeaScreenProps) => ReactElement;
}

function IdeaOfScan({ scan, children }: IdeaLoaderProps & { scan: ScanResult }): ReactElement {
  const { ideaId } = useLocalSearchParams<{ ideaId: string }>();
  // An open idea keeps the band that it was opened with, whatever later screens choose.
  const [budgetBand] = useState(() => useScanStore.getState().budgetBand);
  const idea = useMemo(() => {
    const isRequested = ({ id }: Idea): boolean => id === ideaId;
    // A link can name an idea outside the chosen band.
    return rankIdeas(scan, { budgetBand }).find(isRequested) ?? rankIdeas(scan).find(isRequested);
  }, [scan, budgetBand, ideaId]);

  if (!idea) return <NotFoundScreen />;
  const content = children({ scan, idea });
  return idea.premium ? <PremiumGate feature="ideas">{content}</PremiumGate> : content;
}

/** Resolves the `scanId` and `ideaId` route parameters, and gates an idea beyond the free three. */
export function IdeaLoader({ children }: IdeaLoaderProps): ReactElement {
  return <ScanLoader>{(scan) => <IdeaOfScan scan={scan}>{children}</IdeaOfScan>}</ScanLoader>;
}
