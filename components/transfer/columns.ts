import type { ImportColumn } from '@/services/api';

export type ImportField = ImportColumn['field'];

/** Returns each column's field after the column at `index` takes `field` from any other that had it. */
export function assignField(columns: ImportColumn[], index: number, field: ImportField): ImportField[] {
  return columns.map((column, columnIndex) => {
    if (columnIndex === index) return field;
    return column.field === field && field !== 'weekColumn' ? 'ignored' : column.field;
  });
}
