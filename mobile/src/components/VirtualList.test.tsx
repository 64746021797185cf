import { render, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { Text } from 'react-native';
import { VirtualList } from './VirtualList';

function buildList(items: number[]) {
  return (
    <VirtualList
      data={items}
      keyExtractor={String}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

function getCellLayoutHandler(text: string) {
  let element = screen.getByText(text).parent;
  while (element && !element.props.onLayout) element = element.parent;
  return element?.props.onLayout;
}

it('ignores a late layout event of a row that was removed', () => {
  render(buildList(range(3)));
  const handleLayout = getCellLayoutHandler('2');

  screen.rerender(buildList(range(1)));

  expect(() => handleLayout({ nativeEvent: { layout: { width: 400, height: 60 } } })).not.toThrow();
});
