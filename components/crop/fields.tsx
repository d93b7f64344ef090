import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ChipField,
  Field,
  IconButton,
  IconDisc,
  SelectField,
  SwitchField,
  useFormat,
  type FieldProps,
  type Option,
} from '@/components/common';
import { useGetBatchForecastQuery, type Location, type Product } from '@/services/api';
import { useProfile } from '@/store';
import { joinParts } from '@/utils/text';

import { ProductPicture } from './BatchCard';
import { formatProductName, useCropTerms, useLocations, useProducts } from './directory';
import { ScanSheet } from './ScanSheet';

/** The value is a record's id. `onClear` makes the field optional. */
export type RecordFieldProps = Omit<FieldProps<string | undefined, string>, 'label'> & {
  label?: string;
  placeholder?: string;
  isLabelHidden?: boolean;
  onClear?: () => void;
};

export function toProductOption(product: Product): Option {
  return {
    value: product.id,
    label: formatProductName(product),
    detail: joinParts(product.botanicalName, product.sku),
    leading: <ProductPicture productId={product.id} />,
  };
}

export function toLocationOption({ id, name, code }: Location): Option {
  return { value: id, label: name, detail: code, leading: <IconDisc name="map-marker-outline" /> };
}

function listSelectable<Record extends Product | Location>(records: Record[], value?: string, excludedId?: string) {
  return records.filter(({ id, archivedAt }) => id === value || (!archivedAt && id !== excludedId));
}

/** With `pottedProductId`, that product is left out and the other sizes of its plant come first. */
export function ProductField({ label, pottedProductId, ...field }: RecordFieldProps & { pottedProductId?: string }) {
  const { t } = useTranslation();
  const { products, getProduct } = useProducts();
  const isSamePlant = ({ name }: Product) => name === getProduct(pottedProductId)?.name;
  const options = listSelectable(products, field.value, pottedProductId)
    .sort((left, right) => Number(isSamePlant(right)) - Number(isSamePlant(left)))
    .map(toProductOption);
  return <SelectField label={label ?? t('crop.product')} icon="flower-outline" options={options} {...field} />;
}

interface ScannableProps {
  kind: 'batch' | 'location';
  onPick: (id: string) => void;
  children: ReactNode;
}

/** Puts a scan button beside a field's pill. */
export function ScannableInput({ kind, onPick, children }: ScannableProps) {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">{children}</View>
      <IconButton
        label={t(`crop.scan.button.${kind}`)}
        icon="qrcode-scan"
        size={52}
        onPress={() => setIsScanning(true)}
      />
      {isScanning && <ScanSheet kind={kind} onPick={onPick} onClose={() => setIsScanning(false)} />}
    </View>
  );
}

export function LocationField({
  label,
  isLabelHidden,
  error,
  hint,
  className,
  excludedId,
  ...field
}: RecordFieldProps & { excludedId?: string }) {
  const { t } = useTranslation();
  const title = label ?? t('crop.location');
  const options = listSelectable(useLocations().locations, field.value, excludedId).map(toLocationOption);
  return (
    <Field label={isLabelHidden ? undefined : title} {...{ error, hint, className }}>
      <ScannableInput kind="location" onPick={field.onChange}>
        <SelectField isLabelHidden label={title} icon="map-marker-outline" options={options} {...field} />
      </ScannableInput>
    </Field>
  );
}

export function StageField(field: Omit<FieldProps<string | undefined, string>, 'label'>) {
  const { t } = useTranslation();
  const { pickText } = useFormat();
  const options = useCropTerms().activeStages.map(({ id, name }) => ({ value: id, label: pickText(name) }));
  return <ChipField label={t('crop.stage')} options={options} {...field} />;
}

type ForecastSwitchProps = Omit<FieldProps<boolean>, 'label'> & { productId?: string; week?: string; qty?: number };

/** "This batch was in the forecast", with the forecast that results. */
export function ForecastSwitch({ productId, week, qty, ...field }: ForecastSwitchProps) {
  const { t } = useTranslation();
  const { formatWeek } = useFormat();
  const skip = !useProfile().organization.modules.includes('sales') || !productId || !week;
  const { currentData, isError } = useGetBatchForecastQuery({ productId: productId ?? '', week: week ?? '' }, { skip });
  if (skip) return null;

  let hint = t('crop.forecast.unknown');
  if (currentData && !isError) {
    const figures = {
      week: formatWeek(week),
      qty: currentData.qty,
      qtyAfter: Math.max(0, currentData.qty - (qty || 0)),
    };
    const isReduced = field.value && figures.qtyAfter < figures.qty;
    hint = t(isReduced ? 'crop.forecast.reduced' : 'crop.forecast.unchanged', figures);
  }
  return <SwitchField label={t('crop.forecast.label')} hint={hint} {...field} />;
}
