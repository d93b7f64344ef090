import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform, View } from 'react-native';

import { AllProducts } from './AllProducts';
import { ProductWeeks } from './ProductWeeks';

interface AvailabilityViewProps {
  productId: string | undefined;
  onSelectProduct: (productId: string | undefined) => void;
}

/** One product's weeks cover the list of all products, which keeps its search and scroll position. */
export function AvailabilityView({ productId, onSelectProduct }: AvailabilityViewProps) {
  useFocusEffect(
    useCallback(() => {
      if (!productId || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onSelectProduct(undefined);
        return true;
      });
      return () => subscription.remove();
    }, [productId, onSelectProduct]),
  );
  return (
    <View className="-mx-5 flex-1">
      <View aria-hidden={productId !== undefined} className="flex-1 gap-3 px-5">
        <AllProducts onSelect={onSelectProduct} />
      </View>
      {productId && (
        <View className="absolute inset-0 gap-3 bg-white px-5">
          <ProductWeeks productId={productId} onSelectProduct={onSelectProduct} />
        </View>
      )}
    </View>
  );
}
