import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAXIMUM_GEOCODER_QUERY_LENGTH } from '../../../../services/network/Geocoder';
import { AnnouncedBanner } from '../../../../ui/components/Banner';
import { Button } from '../../../../ui/components/Button';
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
  /** Shows a banner in place of the full-screen state, as a short screen always does. */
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
  const coordinatesAction = {
    label: t('targets.note.enterCoordinates'),
    onPress: () => onOpenTab('coords'),
  };
  if (hasOtherResults || isCompact) {
    return (
      <View style={styles.banner}>
        <AnnouncedBanner {...content} />
        {!hasOtherResults && <Button {...coordinatesAction} />}
      </View>
    );
  }
  return (
    <AnnouncedStateView
      {...content}
      primaryAction={coordinatesAction}
      secondaryAction={{ label: t('targets.library.browse'), onPress: () => onOpenTab('library') }}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: 12, gap: 12 },
});
