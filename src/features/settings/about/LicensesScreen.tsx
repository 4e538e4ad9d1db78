import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import notices from '../../../../assets/licenses/notices.json';
import { AppText } from '../../../ui/components/AppText';
import { ListGroupItem } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen } from '../../../ui/layout/Screen';
import { BottomSheet } from '../../../ui/overlays/BottomSheet';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';

type Notice = (typeof notices)[number];

export function LicensesScreen(): ReactElement {
  const { t, formatter } = useLocalization();
  const [selectedNotice, setSelectedNotice] = useState<Notice | null>(null);
  return (
    <Screen>
      <AppBar title={t('settings.about.licenses')} />
      <FlatList
        data={notices}
        keyExtractor={({ name }) => name}
        initialNumToRender={12}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === notices.length - 1}>
            <ListRow
              hasChevron
              title={formatter.isolateText(item.name)}
              subtitle={item.license}
              onPress={() => setSelectedNotice(item)}
            />
          </ListGroupItem>
        )}
      />
      {selectedNotice && (
        <BottomSheet
          title={formatter.isolateText(selectedNotice.name)}
          subtitle={selectedNotice.license}
          onDismiss={() => setSelectedNotice(null)}
        >
          <View style={styles.textBlock}>
            <AppText selectable variant="bodyMedium" script="latin" style={styles.text}>
              {selectedNotice.text}
            </AppText>
          </View>
        </BottomSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: SCREEN_MARGIN, paddingTop: 8 },
  // The licences are in English whatever the app's language is.
  textBlock: { direction: 'ltr', paddingHorizontal: 8 },
  text: { writingDirection: 'ltr' },
});
