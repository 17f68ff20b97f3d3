import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FeatureGlyph } from '@features/library/FeatureGlyph';
import { showFoundFeature } from '@state/foundPlaceStore';
import { attempt } from '@state/noticeStore';
import { useSearchStore, type NameMatch } from '@state/searchStore';
import { goBack, ListRow, RowGroup, SectionHeading } from '@ui/kit';

import { Footnote } from './Footnote';

/** Few enough to leave the addresses in sight above the keyboard. */
const FIRST_NAMES = 4;

function pick(match: NameMatch): void {
  void attempt(() => showFoundFeature(match).then(goBack));
}

export function NameResults(): ReactElement | null {
  const { t } = useTranslation('search');
  const { names, query, reading } = useSearchStore();
  const [unfoldedQuery, setUnfoldedQuery] = useState<string>();
  if (!names || (names.matches.length === 0 && reading.kind !== 'text')) return null;

  const { matches, hasMore } = names;
  const isFolded = unfoldedQuery !== query && matches.length > FIRST_NAMES + 1;
  return (
    <>
      <SectionHeading title={t('names')} />
      {matches.length === 0 ? (
        <Footnote text={t('noNames')} />
      ) : (
        <RowGroup>
          {(isFolded ? matches.slice(0, FIRST_NAMES) : matches).map((match) => (
            <ListRow
              key={`${match.fileId} ${match.id}`}
              leading={<FeatureGlyph feature={match} />}
              label={match.name}
              description={match.fileName}
              onPress={() => pick(match)}
            />
          ))}
          {isFolded && (
            <ListRow
              icon="chevron-down"
              label={t('showMore')}
              onPress={() => setUnfoldedQuery(query)}
            />
          )}
        </RowGroup>
      )}
      {hasMore && !isFolded && <Footnote text={t('moreNames')} />}
    </>
  );
}
