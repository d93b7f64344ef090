import { useState, type ReactElement, type ReactNode } from 'react';

import { IconButton } from './Button';
import type { EmptyStateProps } from './EmptyState';
import { List } from './List';
import type { QueryState } from './QueryView';
import { Screen } from './Screen';

interface EditableListScreenProps<Item> {
  title: string;
  addLabel: string;
  query: QueryState<readonly Item[]>;
  empty: Omit<EmptyStateProps, 'action'>;
  renderRow: (item: Item, openEditor: () => void) => ReactElement;
  /** Returns the sheet that edits `item`, or that adds one when `item` is undefined. */
  renderEditor: (item: Item | undefined, closeEditor: () => void) => ReactNode;
}

/** A short list of records, such as areas, that are added and edited in a sheet. */
export function EditableListScreen<Item extends { id: string }>({
  title,
  addLabel,
  query,
  empty,
  renderRow,
  renderEditor,
}: EditableListScreenProps<Item>) {
  const [editor, setEditor] = useState<{ item?: Item }>();
  const addAction = { label: addLabel, icon: 'plus', onPress: () => setEditor({}) } as const;
  return (
    <Screen title={title} actions={<IconButton {...addAction} />} isScrollable={false}>
      <List
        query={query}
        items={query.currentData}
        separator="line"
        getKey={({ id }) => id}
        empty={{ ...empty, action: addAction }}
        renderItem={(item) => renderRow(item, () => setEditor({ item }))}
      />
      {editor && renderEditor(editor.item, () => setEditor(undefined))}
    </Screen>
  );
}
