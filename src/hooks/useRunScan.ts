import { useMutation } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import type { ScanRequest, ScanResult } from '@/domain/scan/types';
import { classifyFailure, type RequestFailure } from '@/http/client';
import { postScan } from '@/http/scan';
import { recordScan } from '@/stores/useScanStore';
import { getReportPath } from '@/utils/navigation';

export interface RunScanOptions {
  /** Whether the report opens on top of the current screen or in its place. */
  navigation?: 'push' | 'replace';
}

interface ScanRunner {
  runScan: (request: ScanRequest) => void;
  /** Aborts the request and clears `failure`. */
  cancelScan: () => void;
  isScanning: boolean;
  failure: RequestFailure | null;
}

/** Scans a position, records the result and opens its report. Leaving the screen cancels it. */
export function useRunScan({ navigation = 'push' }: RunScanOptions = {}): ScanRunner {
  const controller = useRef<AbortController | null>(null);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: ({ request, signal }: { request: ScanRequest; signal: AbortSignal }) =>
      postScan(request, signal),
    gcTime: 0,
  });

  const cancelScan = useCallback(() => {
    controller.current?.abort();
    reset();
  }, [reset]);

  useFocusEffect(useCallback(() => cancelScan, [cancelScan]));

  function openReport(scan: ScanResult): void {
    recordScan(scan);
    router[navigation](getReportPath(scan.id));
  }

  function runScan(request: ScanRequest): void {
    controller.current?.abort();
    controller.current = new AbortController();
    // A callback passed to `mutate` runs only for the latest call, and not after `reset`.
    mutate({ request, signal: controller.current.signal }, { onSuccess: openReport });
  }

  return { runScan, cancelScan, isScanning: isPending, failure: error && classifyFailure(error) };
}
