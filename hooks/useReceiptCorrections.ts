import { useMutation } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import type { RequestBody } from '../services/api/types';

export type ReceiptCorrection = RequestBody<'/receipts/corrections', 'put'>['corrections'][number];

export function useReceiptCorrections() {
  const { api } = useServices();

  return useMutation({
    mutationFn: (corrections: ReceiptCorrection[]) =>
      api.PUT('/receipts/corrections', { body: { corrections } }),
  });
}
