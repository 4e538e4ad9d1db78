import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from './Card';

// Plain objects, like the `borderWidth` of `Card` that they override.
const JOINED_ABOVE_STYLE = { borderTopLeftRadius: 0, borderTopRightRadius: 0, borderTopWidth: 0 };
const JOINED_BELOW_STYLE = {
  borderBottomLeftRadius: 0,
  borderBottomRightRadius: 0,
  borderBottomWidth: 0,
};

export function RowDivider(): ReactElement {
  return <Divider bold style={styles.divider} />;
}

/** A card of rows with a divider between each two. */
export function ListGroup({ children, ...viewProps }: ViewProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowDivider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface ListGroupItemProps extends PropsWithChildren {
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

/** One row of a virtualized list, drawn so that consecutive rows look like one `ListGroup`. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps): ReactElement {
  return (
    <Card style={[!isFirst && JOINED_ABOVE_STYLE, !isLast && JOINED_BELOW_STYLE]}>
      {!isFirst && <RowDivider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: 16 },
});
