import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAXIMUM_GEOCODER_QUERY_LENGTH } from '../../../../services/network/Geocoder';
import { AnnouncedBanner } from '../../../../ui/components/Banner';
import type { IconName } from '../../../../ui/components/Icon';
import { AnnouncedStateView } from '../../../../ui/components/StateView';
import { useIsCompactLayout } from '../../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../../ui/hooks/useLocalization';
import type { SourceTab } from '../useSourceInputs';
import type { SearchProblem } from './useOnlineSearch';

const PROBLEM_ICONS: Record<SearchProblem, IconName> = {
  unconfigured: 'cloud-off-outline',
  offline: 'cloud-off-outline',
  too_long: 'text-long',
  failed: 'cloud-alert-outline',
  no_result: 'map-search-outline',
};

interface SearchProblemViewProps {
  readonly problem: SearchProblem;
  /** Shows a banner in place of the full-screen state. */
  readonly hasOtherResults: boolean;
  readonly onOpenTab: (tab: SourceTab) => void;
}

export function SearchProblemView({
  problem,
  hasOtherResults,
  onOpenTab,
}: SearchProblemViewProps): ReactElement {
  const { t } = useLocalization();
  const isCompact = useIsCompactLayout();
  const content = {
    icon: PROBLEM_ICONS[problem],
    tone: problem === 'failed' ? 'error' : 'neutral',
    title: t(`targets.note.${problem}.title`),
    message: t(`targets.note.${problem}.message`, { maximum: MAXIMUM_GEOCODER_QUERY_LENGTH }),
  } as const;
  return (
    <View
      style={hasOtherResults ? styles.banner : [styles.state, !isCompact && styles.regularState]}
    >
      {hasOtherResults ? (
        <AnnouncedBanner {...content} />
      ) : (
        <AnnouncedStateView
          {...content}
          primaryAction={{
            label: t('targets.note.enterCoordinates'),
            onPress: () => onOpenTab('coords'),
          }}
          secondaryAction={{
            label: t('targets.library.browse'),
            onPress: () => onOpenTab('library'),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: 12 },
  state: { flexGrow: 1 },
  // Cancels the bottom padding of `StateView`, which would make the screen scroll.
  regularState: { marginBottom: -56 },
});
