import chunk from 'lodash/chunk';
import times from 'lodash/times';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../components/Stack';

type BoardGridProps = {
  columnCount: number;
  /** Without it, cells are square. */
  cellHeight?: number;
  children: ReactNode;
};

export function BoardGrid({ columnCount, cellHeight, children }: BoardGridProps): ReactElement {
  const cellSize = cellHeight === undefined ? styles.square : { height: cellHeight };
  return (
    <Column gap="sm">
      {chunk(Children.toArray(children), columnCount).map((cells, rowIndex) => (
        <Row key={rowIndex} gap="sm">
          {times(columnCount, (columnIndex) => (
            <View key={columnIndex} style={[styles.cell, cellSize]}>
              {cells[columnIndex]}
            </View>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  square: { aspectRatio: 1 },
});
