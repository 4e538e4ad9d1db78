import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '../../ui/theme/metrics';

export const skyStyles = StyleSheet.create({
  /** A banner or card with no section header above it. */
  block: { marginTop: 12 },
  list: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
