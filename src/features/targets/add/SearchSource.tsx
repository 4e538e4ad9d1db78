import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TargetColour } from '../../../store/targets';
import { AppText } from '../../../ui/components/AppText';
import { AnnouncedBanner } from '../../../ui/components/Banner';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { SearchField } from '../../../ui/forms/SearchField';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { LocationPreview } from '../form/LocationPreview';
import { PasteButton } from '../form/PasteButton';
import { describeLocationError } from '../locationTexts';
import { isPlainText, type LocationTextResult } from '../model/resolveLocationText';
import { TextSearchResults } from './note/TextSearchResults';
import { SourceGrid } from './SourceGrid';
import type { SourceTabProps } from './useSourceInputs';

interface SearchSourceProps extends SourceTabProps {
  readonly result: LocationTextResult;
  readonly colour: TargetColour;
}

function SearchOutcome({
  inputs,
  changeInputs,
  choosePlace,
  result,
  colour,
}: SearchSourceProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  if ('location' in result) {
    return <LocationPreview location={result.location} colour={colour} />;
  }
  if (inputs.searchText.trim() === '') {
    return (
      <View>
        <AppText variant="bodyMedium" color="onSurfaceVariant" style={styles.hint}>
          {t('targets.search.hint')}
        </AppText>
        <SectionHeader title={t('targets.search.sourcesTitle')} />
        <SourceGrid onSelect={(tab) => changeInputs({ tab })} />
      </View>
    );
  }
  return (
    <View style={styles.results}>
      {!isPlainText(result) && (
        <AnnouncedBanner
          icon="alert-outline"
          tone="warning"
          title={describeLocationError(result, localization)}
          style={styles.banner}
        />
      )}
      <TextSearchResults
        text={inputs.searchText}
        onSelect={(place) => choosePlace('search', place)}
        onOpenTab={(tab) => changeInputs({ tab })}
      />
    </View>
  );
}

/** The opening view: one field for any text, above its results or, while it is empty, the sources. */
export function SearchSource(props: SearchSourceProps): ReactElement {
  const { t } = useLocalization();
  const changeText = (searchText: string): void => props.changeInputs({ searchText });
  return (
    <>
      <View style={styles.fieldRow}>
        <View style={styles.field}>
          <SearchField
            placeholder={t('targets.search.placeholder')}
            value={props.inputs.searchText}
            onChangeText={changeText}
          />
        </View>
        <PasteButton variant="tonal" onPaste={changeText} />
      </View>
      <SearchOutcome {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  fieldRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  field: { flex: 1 },
  hint: { marginTop: -8, marginHorizontal: 4, marginBottom: 8 },
  // The first section has its own top margin.
  results: { flexGrow: 1, marginTop: -12 },
  banner: { marginTop: 12 },
});
