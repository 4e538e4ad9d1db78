import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { computeHorizontalPosition } from '../../../core/astronomy/horizontalPosition';
import type { SkyObject } from '../../../core/astronomy/SkyObject';
import type { Observer } from '../../../runtime/sky/Observer';
import { searchSkyObjects } from '../../../runtime/sky/searchSkyObjects';
import { formatSkyObjectName, formatSkyObjectType } from '../../../runtime/sky/skyNames';
import { AppText } from '../../../ui/components/AppText';
import { ListRow } from '../../../ui/components/ListRow';
import { UNKNOWN_VALUE } from '../../../ui/components/Reading';
import { SearchField } from '../../../ui/forms/SearchField';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { BottomSheet } from '../../../ui/overlays/BottomSheet';
import { dismissAndRun } from '../../../ui/overlays/dismissAndRun';
import { SkyObjectGlyph } from '../../../ui/sky/SkyObjectGlyph';
import { useSatellites } from '../../../ui/sky/useSatellites';
import { useSkyFormatter } from '../useSkyFormatter';
import { useSkySearchIndex } from '../useSkySearchIndex';

const MAXIMUM_RESULT_COUNT = 20;

interface SearchSheetProps {
  readonly observer: Observer;
  readonly onChoose: (object: SkyObject) => void;
  readonly onDismiss: () => void;
}

export function SearchSheet({ observer, onChoose, onDismiss }: SearchSheetProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { formatAltitude } = useSkyFormatter(observer);
  const { height } = useWindowDimensions();
  const unixTimeMs = useRuntime().services.clock.getUnixTimeMs();
  const index = useSkySearchIndex(useSatellites());
  const [query, setQuery] = useState('');
  const objects = searchSkyObjects(index, query);

  function renderRow(object: SkyObject): ReactElement {
    const position = computeHorizontalPosition(object, observer, unixTimeMs);
    return (
      <ListRow
        key={object.id}
        leading={
          <SkyObjectGlyph object={object} unixTimeMs={unixTimeMs} latitudeDeg={observer.lat} />
        }
        title={formatSkyObjectName(object, localization)}
        subtitle={formatSkyObjectType(object, localization)}
        value={position ? formatAltitude(position.altitudeDeg).text : UNKNOWN_VALUE}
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
        {objects.slice(0, MAXIMUM_RESULT_COUNT).map(renderRow)}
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
