/** `barcode` is a GTIN-13, `food` the name of a catalog food, and `size` the net content as labelled. */
export type BundledProduct = [barcode: string, name: string, food: string, size?: string];
