import { View } from 'react-native';

import { Text } from '@/components/common';
import { ProductPicture, useProducts } from '@/components/crop';

const DEFAULT_STEP = 10;

/** Quantities step by whole trays. */
export function useQuantityStep(): (productId: string | undefined) => number {
  const { getProduct } = useProducts();
  return (productId) => getProduct(productId)?.unitsPerTray ?? DEFAULT_STEP;
}

/** A product's picture and name, above a line of detail. It fills the rest of a row. */
export function ProductHeading({ productId, detail }: { productId: string; detail: string }) {
  const { getProductName } = useProducts();
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <ProductPicture productId={productId} size={44} />
      <View className="flex-1">
        <Text variant="heading">{getProductName(productId)}</Text>
        <Text variant="detail">{detail}</Text>
      </View>
    </View>
  );
}
