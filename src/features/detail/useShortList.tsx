import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@ui/kit';

/** The start of a long list, and a button for the rest, so that what lies below stays in reach. */
export function useShortList<Item>(
  items: readonly Item[],
  limit: number,
): { shown: readonly Item[]; moreButton: ReactElement | null } {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  if (expanded || items.length <= limit) return { shown: items, moreButton: null };
  const label = t('detail:showAllOf', { amount: items.length });
  return {
    shown: items.slice(0, limit),
    moreButton: (
      <ActionButton icon="chevron-down" label={label} onPress={() => setExpanded(true)} />
    ),
  };
}
