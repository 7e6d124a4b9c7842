import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { ApprovalItem } from '../../../api/generated';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { toggleItem } from '../../../utils/toggleItem';

// The most IDs that the server accepts in one bulk decision.
const MAX_SELECTION_SIZE = 200;

interface Selection {
  isActive: boolean;
  /** Excludes requests that have left `items` since they were selected. */
  selectedItems: ApprovalItem[];
  startSelection: () => void;
  endSelection: () => void;
  toggleSelection: (item: ApprovalItem) => void;
  selectAll: () => void;
}

export function useSelection(items: ApprovalItem[]): Selection {
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const isActive = selectedIds !== null;
  const endSelection = (): void => setSelectedIds(null);

  useAndroidBack(useIsFocused() && isActive, endSelection);

  function selectIds(ids: string[]): void {
    setSelectedIds(ids.slice(0, MAX_SELECTION_SIZE));
  }

  return {
    isActive,
    selectedItems: items.filter(({ id }) => selectedIds?.includes(id)),
    startSelection: () => selectIds([]),
    endSelection,
    toggleSelection: ({ id }) => selectIds(toggleItem(selectedIds ?? [], id)),
    selectAll: () => selectIds(items.map(({ id }) => id)),
  };
}
