import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../ui/components/Card';
import { ListRow } from '../../ui/components/ListRow';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { LEG_CARD_HEIGHT } from './LegCard';

interface NoteCardProps {
  readonly note: string;
}

/** Renders nothing for a blank `note`. */
export function NoteCard({ note }: NoteCardProps): ReactElement | null {
  const { t } = useLocalization();
  if (note.trim() === '') {
    return null;
  }
  return (
    <Card style={styles.card}>
      <ListRow icon="note-text-outline" title={note} subtitle={t('navigate.note')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: LEG_CARD_HEIGHT, justifyContent: 'center' },
});
