import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Field, requiredQuantity, Text, NumberField, yup, type FieldProps } from '@/components/common';

interface QuantityRowProps extends FieldProps<number | undefined> {
  detail: string;
  children?: ReactNode;
}

/** One of many quantities on a screen. Its input is at the right, or below when `children` need the width. */
export function QuantityRow({ detail, error, children, ...field }: QuantityRowProps) {
  return (
    <Field error={error} className="py-2">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
        <View className={`shrink grow items-start ${children === undefined ? 'basis-[112px]' : 'basis-[168px]'}`}>
          <Text variant="heading">{field.label}</Text>
          <Text variant="detail">{detail}</Text>
          {children}
        </View>
        <NumberField {...field} isLabelHidden placeholder="0" className="ml-auto w-[108px]" />
      </View>
    </Field>
  );
}

/** Returns a copy of the quantities in which one is replaced. */
export function replaceQuantity(quantities: (number | undefined)[], index: number, qty: number | undefined) {
  return quantities.map((other, otherIndex) => (otherIndex === index ? qty : other));
}

export function sumQuantities(quantities: (number | undefined)[]): number {
  return quantities.reduce<number>((total, qty) => total + (qty || 0), 0);
}

/** The schema of `quantities`: each may be blank, and none may exceed the maximum at its index. */
export function buildQuantitiesSchema(maximums: number[]) {
  const fields = maximums.map((maximum) => requiredQuantity(0).max(maximum).optional());
  return yup.object({ quantities: yup.tuple(fields as [yup.NumberSchema]) });
}
