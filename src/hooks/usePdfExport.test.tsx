import { act, renderHook } from '@testing-library/react-native';

import { buildPlanPage } from '@/testing/planBuilders';
import { buildBusyScan } from '@/testing/scanBuilders';

import { usePdfExport } from './usePdfExport';

const mockSharePdf = jest.fn(() => new Promise(() => {}));

jest.mock('./useServices', () => ({ useServices: () => ({ pdf: { sharePdf: mockSharePdf } }) }));

test('two taps within one frame start one export', async () => {
  const content = buildPlanPage(buildBusyScan(), 'kirana');
  const { result } = await renderHook(usePdfExport);

  await act(() => {
    void result.current.exportPlan(content);
    void result.current.exportPlan(content);
  });

  expect(mockSharePdf).toHaveBeenCalledTimes(1);
  expect(result.current.status).toBe('exporting');
});
