import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { RowDivider } from './ListGroup';

interface ListGroupItemProps extends PropsWithChildren {
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

/** One row of a virtualized list, drawn so that consecutive rows look like one `ListGroup`. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps): ReactElement {
  return (
    <Card style={[!isFirst && styles.joinedAbove, !isLast && styles.joinedBelow]}>
      {!isFirst && <RowDivider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  joinedAbove: { borderTopLeftRadius: 0, borderTopRightRadius: 0, borderTopWidth: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderBottomWidth: 0 },
});
