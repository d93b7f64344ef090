import { createSelector } from '@reduxjs/toolkit';

import type { Tone } from '@/components/common';
import { api, type Location, type Product } from '@/services/api';
import { selectEntriesOfKind, useAppSelector, type AppState } from '@/store';

import { applyRestriction, entryRestrictionKind } from './restrictions';

// The feature's background keeps these lists fresh and stored. Selectors index them once for every row that asks.
const selectProductQuery = api.endpoints.listProducts.select();
const selectLocationQuery = api.endpoints.listLocations.select();
const selectTermQuery = api.endpoints.listCropTerms.select();

const isActive = (record: { archivedAt?: string }) => !record.archivedAt;

function createLookup<Record extends { id: string }>(records: Record[]) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  return (id: string | undefined) => recordsById.get(id ?? '');
}

/** "Lavender ‘Hidcote’ 2 L". */
export function formatProductName(product: Pick<Product, 'name' | 'size'> | undefined): string {
  // A size such as "2 L" never breaks across lines.
  return product ? `${product.name} ${product.size.replaceAll(' ', '\u00a0')}`.trim() : '';
}

/** Pads numbers, so that Bed 2 sorts before Bed 10. */
function getLocationSortKey({ code }: Pick<Location, 'code'>): string {
  return code.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(10, '0'));
}

const selectProducts = createSelector([(state: AppState) => selectProductQuery(state).data], (products = []) => {
  const getProduct = createLookup(products);
  return {
    products,
    activeProducts: products.filter(isActive),
    getProduct,
    getProductName: (productId: string | undefined) => formatProductName(getProduct(productId)),
  };
});

const selectSortedLocations = createSelector([(state: AppState) => selectLocationQuery(state).data], (locations = []) =>
  locations
    .map((location) => ({ location, key: getLocationSortKey(location) }))
    .sort((left, right) => (left.key < right.key ? -1 : 1))
    .map(({ location }) => location),
);

const selectLocations = createSelector(
  [selectSortedLocations, (state: AppState) => state.outbox.pendingEntries],
  (storedLocations, pendingEntries) => {
    const pendingPayloads = selectEntriesOfKind(pendingEntries, entryRestrictionKind).map(({ payload }) => payload);
    const listPendingInputs = (locationId: string) =>
      pendingPayloads
        .filter((payload) => payload.locationId === locationId)
        .map((payload) => payload.entryRestrictionInput);
    const locations = storedLocations.map((location) =>
      listPendingInputs(location.id).reduce(applyRestriction, location),
    );
    const getLocation = createLookup(locations);
    return {
      locations,
      activeLocations: locations.filter(isActive),
      getLocation,
      getLocationName: (locationId: string | undefined) => getLocation(locationId)?.name ?? '',
      isRestrictionPending: (locationId: string) => listPendingInputs(locationId).length > 0,
    };
  },
);

const selectTerms = createSelector([(state: AppState) => selectTermQuery(state).data], (terms) => {
  const { stages = [], reasons = [] } = terms ?? {};
  const activeStages = stages.filter(isActive);
  return {
    activeStages,
    activeReasons: reasons.filter(isActive),
    getStage: createLookup(stages),
    getReason: createLookup(reasons),
    getStageTone: (stageId: string): Tone => {
      const index = activeStages.findIndex(({ id }) => id === stageId);
      if (index === activeStages.length - 1) return 'success';
      if (index <= 0) return 'neutral';
      return index < activeStages.length / 2 ? 'warning' : 'info';
    },
  };
});

/** Returns every product, archived ones included, with look-ups by id. It works offline. */
export function useProducts() {
  return useAppSelector(selectProducts);
}

/** Returns every location in code order, with queued entry restrictions applied. It works offline. */
export function useLocations() {
  return useAppSelector(selectLocations);
}

/** Returns the growth stages and the reasons for losses and adjustments. It works offline. */
export function useCropTerms() {
  return useAppSelector(selectTerms);
}
