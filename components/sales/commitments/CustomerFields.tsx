import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Chip,
  ChipRow,
  List,
  ListRow,
  SearchField,
  Sheet,
  TextField,
  type FieldProps,
} from '@/components/common';
import { api, createPagedQuery, useListCustomersQuery } from '@/services/api';

const SUGGESTION_COUNT = 8;
const SUGGESTION_DELAY_MS = 200;

const { usePages } = createPagedQuery(api.endpoints.listCustomers, ['Commitments']);

/** A customer's name, with the earlier customers that match it as chips. */
export function CustomerField(props: Omit<FieldProps<string>, 'label'>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState(props.value);
  const searchLater = useMemo(() => debounce(setSearch, SUGGESTION_DELAY_MS), []);
  useEffect(() => {
    searchLater(props.value);
    return () => searchLater.cancel();
  }, [searchLater, props.value]);
  const customers = useListCustomersQuery({ search, limit: SUGGESTION_COUNT }).data?.items ?? [];
  const suggestions = customers.some(({ name }) => name === props.value) ? [] : customers;
  return (
    <>
      <TextField {...props} label={t('sales.customer')} autoCapitalize="words" autoCorrect={false} maxLength={120} />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(({ name }) => (
            <Chip key={name} label={name} onPress={() => props.onChange(name)} />
          ))}
        </ChipRow>
      )}
    </>
  );
}

export function CustomerSheet({ onSelect, onClose }: { onSelect: (name: string) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = usePages({ search });
  const selectCustomer = (name: string) => {
    onClose();
    onSelect(name);
  };
  return (
    <Sheet title={t('sales.customer')} isScrollable={false} onClose={onClose}>
      <SearchField placeholder={t('common.search')} onSearch={setSearch} />
      <List
        separator="line"
        query={query}
        items={query.currentData}
        getKey={({ name }) => name}
        renderItem={({ name }) => (
          <ListRow title={name} leading={<Avatar name={name} />} onPress={() => selectCustomer(name)} />
        )}
        empty={{ isCompact: true, picture: magnifyingGlass, title: t('common.noMatches') }}
      />
    </Sheet>
  );
}
