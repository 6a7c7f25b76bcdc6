import { useRef, useState } from 'react';

import { buildPlanDocument } from '@/services/planPdf/buildPlanDocument';
import type { PlanContent } from '@/services/planPdf/types';
import { getEntry } from '@/stores/useScanIndexStore';
import { useSettingsStore } from '@/stores/useSettingsStore';

import { useServices } from './useServices';

interface PdfExport {
  status: 'idle' | 'exporting' | 'failed';
  exportPlan: (content: PlanContent) => Promise<void>;
}

export function usePdfExport(): PdfExport {
  const { pdf } = useServices();
  const [status, setStatus] = useState<PdfExport['status']>('idle');
  // A second tap can arrive before the button is disabled, and expo-print hangs on two jobs.
  const isExportingRef = useRef(false);

  async function exportPlan(content: PlanContent): Promise<void> {
    if (isExportingRef.current) return;
    isExportingRef.current = true;
    setStatus('exporting');
    try {
      const document = buildPlanDocument({
        ...content,
        savedLabel: getEntry(content.scan.id)?.savedLocation?.label ?? null,
        unitSystem: useSettingsStore.getState().unitSystem,
        preparedAt: new Date().toISOString(),
      });
      await pdf.sharePdf(document);
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      isExportingRef.current = false;
    }
  }

  return { status, exportPlan };
}
