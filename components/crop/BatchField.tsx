import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Field, FieldButton, List, ListRow, SearchField, Sheet, useFormat } from '@/components/common';
import { joinParts } from '@/utils/text';

import { BatchPicture } from './BatchCard';
import { useBatch, useBatchSearch } from './catalogue/hooks';
import type { BatchFilter } from './catalogue/search';
import { useLocations, useProducts } from './directory';
import { ScannableInput, type RecordFieldProps } from './fields';

type BatchFieldProps = RecordFieldProps & { filter?: BatchFilter };

function BatchSearchSheet({
  title,
  value,
  filter,
  onChange,
  onClear,
  onClose,
}: BatchFieldProps & { title: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { getProductName } = useProducts();
  const { getLocationName } = useLocations();
  const [q, setQ] = useState('');
  const search = useBatchSearch({ ...filter, q });
  const closeAfter = (change: () => void) => {
    onClose();
    change();
  };
  const clearButton = onClear && value && (
    <Button label={t('common.clear')} variant="outline" onPress={() => closeAfter(onClear)} />
  );
  return (
    <Sheet title={title} isScrollable={false} footer={clearButton} onClose={onClose}>
      <SearchField placeholder={t('crop.searchPlaceholder')} onSearch={setQ} />
      <List
        query={search}
        items={search.currentData}
        getKey={({ id }) => id}
        separator="line"
        empty={{ isCompact: true, picture: magnifyingGlass, title: t('crop.noMatches') }}
        renderItem={(batch) => (
          <ListRow
            isExclusive
            isChecked={batch.id === value}
            title={getProductName(batch.productId)}
            subtitle={joinParts(batch.code, getLocationName(batch.locationId), formatNumber(batch.quantity))}
            leading={<BatchPicture batch={batch} size={40} />}
            onPress={() => closeAfter(() => onChange(batch.id))}
          />
        )}
      />
    </Sheet>
  );
}

/** Picks an active batch by search or scan, offline too. `filter` narrows the search. */
export function BatchField(props: BatchFieldProps) {
  const { t } = useTranslation();
  const { label = t('crop.batch'), placeholder = t('common.choose'), isLabelHidden, error, hint, className } = props;
  const [isOpen, setIsOpen] = useState(false);
  const batch = useBatch(props.value);
  const productName = useProducts().getProductName(batch?.productId);
  return (
    <Field label={isLabelHidden ? undefined : label} {...{ error, hint, className }}>
      <ScannableInput kind="batch" onPick={props.onChange}>
        <FieldButton
          {...{ label, placeholder, error }}
          text={joinParts(batch?.code, productName)}
          icon="sprout-outline"
          onPress={() => setIsOpen(true)}
        />
      </ScannableInput>
      {isOpen && <BatchSearchSheet {...props} title={label} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}
