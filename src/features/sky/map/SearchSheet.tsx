import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { HorizontalPosition } from '../../../core/astronomy/frames';
import { computeHorizontalPosition } from '../../../core/astronomy/horizontalPosition';
import type { SkyObject } from '../../../core/astronomy/SkyObject';
import { AppText } from '../../../ui/components/AppText';
import { ListRow } from '../../../ui/components/ListRow';
import { UNKNOWN_VALUE } from '../../../ui/components/Reading';
import { SearchField } from '../../../ui/forms/SearchField';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { BottomSheet } from '../../../ui/overlays/BottomSheet';
import { dismissAndRun } from '../../../ui/overlays/overlayState';
import type { Observer } from '../../observer/model/Observer';
import { SkyObjectGlyph } from '../glyphs/SkyObjectGlyph';
import { searchSkyObjects } from '../model/searchSkyObjects';
import { formatSkyObjectName, formatSkyObjectType } from '../model/skyNames';
import { useSatellites } from '../useSatelliteCatalog';
import { useSkyFormatter } from '../useSkyFormatter';
import { useSkySearchIndex } from '../useSkySearchIndex';

const MAXIMUM_RESULT_COUNT = 20;

interface SearchResult {
  readonly object: SkyObject;
  readonly position: HorizontalPosition | null;
}

function isAboveHorizon({ position }: SearchResult): boolean {
  return position !== null && position.altitudeDeg > 0;
}

function sortAboveHorizonFirst(results: readonly SearchResult[]): SearchResult[] {
  return [
    ...results.filter(isAboveHorizon),
    ...results.filter((result) => !isAboveHorizon(result)),
  ];
}

interface SearchSheetProps {
  readonly observer: Observer;
  readonly unixTimeMs: number;
  readonly onChoose: (object: SkyObject) => void;
  readonly onDismiss: () => void;
}

export function SearchSheet({
  observer,
  unixTimeMs,
  onChoose,
  onDismiss,
}: SearchSheetProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { formatAltitude } = useSkyFormatter(observer);
  const { height } = useWindowDimensions();
  const index = useSkySearchIndex(useSatellites());
  const [query, setQuery] = useState('');
  const objects = searchSkyObjects(index, query);
  const results = objects.slice(0, MAXIMUM_RESULT_COUNT).map((object) => ({
    object,
    position: computeHorizontalPosition(object, observer, unixTimeMs),
  }));

  function renderRow({ object, position }: SearchResult): ReactElement {
    return (
      <ListRow
        key={object.id}
        leading={
          <SkyObjectGlyph object={object} unixTimeMs={unixTimeMs} latitudeDeg={observer.lat} />
        }
        title={formatSkyObjectName(object, localization)}
        subtitle={formatSkyObjectType(object, localization)}
        trailing={
          <AppText variant="titleMedium">
            {position ? formatAltitude(position.altitudeDeg).text : UNKNOWN_VALUE}
          </AppText>
        }
        stacksTrailing
        onPress={() => dismissAndRun(onDismiss, () => onChoose(object))}
      />
    );
  }

  return (
    <BottomSheet title={t('skyMap.search.title')} onDismiss={onDismiss}>
      <SearchField
        placeholder={t('skyMap.search.placeholder')}
        value={query}
        onChangeText={setQuery}
      />
      {/* The sheet keeps its full height, so that the field stays in place while results change. */}
      <View style={{ minHeight: height }}>
        {(query === '' ? sortAboveHorizonFirst(results) : results).map(renderRow)}
        {(objects.length === 0 || objects.length > MAXIMUM_RESULT_COUNT) && (
          <AppText color="onSurfaceVariant" align="center" style={styles.message}>
            {t(objects.length === 0 ? 'skyMap.search.noMatch' : 'skyMap.search.more')}
          </AppText>
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  message: { padding: 24 },
});
