import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useAdapters } from '../../contexts/AdaptersContext';
import { normalizeBarcode } from '../../domain';
import { useProductLookup } from '../../hooks/useProductLookup';

/** After a return to the scanner, the last package is usually still in front of the camera. */
export const RESCAN_COOLDOWN_MS = 3000;

/** Looks up one barcode per visit to the screen, and opens the item form with the result. */
export function useBarcodeScan() {
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const lookup = useProductLookup();
  // Refs, because the camera reports several frames before the next render.
  const isArmedRef = useRef(false);
  const lastBarcodeRef = useRef<string | null>(null);
  const focusTimeRef = useRef(0);

  useFocusEffect(
    useCallback(() => {
      isArmedRef.current = true;
      focusTimeRef.current = Date.now();
      return () => {
        isArmedRef.current = false;
      };
    }, []),
  );

  function openBarcode(barcode: string) {
    if (!isArmedRef.current) return;
    isArmedRef.current = false;
    lastBarcodeRef.current = barcode;
    haptics.trigger('success');
    lookup.mutate(barcode, {
      onSettled: (product) =>
        navigation.navigate('PantryItem', { scanned: { barcode, product: product ?? null } }),
    });
  }

  function handleScan(digits: string) {
    const barcode = normalizeBarcode(digits);
    const isCoolingDown = Date.now() - focusTimeRef.current < RESCAN_COOLDOWN_MS;
    if (barcode === null || (barcode === lastBarcodeRef.current && isCoolingDown)) return;
    openBarcode(barcode);
  }

  return { handleScan, openBarcode, isLookingUp: lookup.isPending };
}
