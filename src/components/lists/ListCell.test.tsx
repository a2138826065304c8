import { FlashList } from '@shopify/flash-list';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ListCell } from './ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 100, height: 100 } } };

function renderList(rows: string[]) {
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row}
      renderItem={({ item }) => <Text>{item}</Text>}
      CellRendererComponent={ListCell}
    />
  );
}

it.each([
  ['is removed', ['first']],
  ['moves to a lower index', ['last']],
])('survives a late layout event of a row that %s', async (_, remainingRows) => {
  render(renderList(['first', 'last']));
  let cell = (await screen.findByText('last')).parent;
  while (cell && !cell.props.onLayout) cell = cell.parent;
  const onLayout = cell?.props.onLayout as (event: typeof LAYOUT_EVENT) => void;

  screen.rerender(renderList(remainingRows));

  expect(() => act(() => onLayout(LAYOUT_EVENT))).not.toThrow();
});
