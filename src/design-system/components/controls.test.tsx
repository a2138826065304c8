import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  Avatar,
  Badge,
  Button,
  InterestChip,
  ListRow,
  PersonRow,
  SearchField,
  TabBar,
  TextField,
} from '..';

it('ignores a press on a loading button', () => {
  const onPress = jest.fn();
  render(<Button label="Save" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

it('exposes a settings row with a toggle as one switch', () => {
  render(
    <ListRow
      title="Stay anonymous"
      selection={{ role: 'switch', isChecked: true }}
      onPress={jest.fn()}
    />,
  );

  expect(screen.getByRole('switch', { name: 'Stay anonymous' })).toBeChecked();
});

it('exposes an unselected interest as an unchecked checkbox', () => {
  render(
    <InterestChip
      role="checkbox"
      label="Jazz"
      category="music"
      isSelected={false}
      onPress={jest.fn()}
    />,
  );

  expect(screen.getByRole('checkbox', { name: 'Jazz' })).not.toBeChecked();
});

it('replaces the hint of a field with its error', () => {
  render(<TextField label="Name" hint="Your first name" error="Add your name." />);

  expect(screen.getByRole('alert')).toHaveTextContent('Add your name.');
  expect(screen.queryByText('Your first name')).toBeNull();
});

it('clears a search query', () => {
  const onChangeText = jest.fn();
  render(<SearchField label="Search" value="jazz" onChangeText={onChangeText} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

it('includes the unread count in the label of a tab', () => {
  const items = [{ key: 'inbox', label: 'Inbox', icon: 'inbox', badgeCount: 3 }] as const;
  render(<TabBar items={items} activeKey="inbox" onSelect={jest.fn()} />);

  expect(screen.getByRole('tab', { name: 'Inbox, 3 unread' })).toBeSelected();
});

it('caps a badge at 99', () => {
  render(<Badge count={100} />);

  expect(screen.getByText('99+')).toBeOnTheScreen();
});

it.each([
  ['Mara de Okafor', 'MO'],
  [' théo ', 'T'],
  ['👩‍🚀 Kim', '👩‍🚀K'],
])('abbreviates the name "%s" to %s', (name, expectedInitials) => {
  render(<Avatar name={name} appearance="named" />);

  expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
});

it('offers a long press to screen readers as an action', () => {
  const onLongPress = jest.fn();
  render(
    <PersonRow name="Theo" appearance="named" onPress={jest.fn()} onLongPress={onLongPress} />,
  );
  const row = screen.getByRole('button', { name: 'Theo' });

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });

  expect(row).toHaveProp('accessibilityActions', [{ name: 'longpress', label: 'More options' }]);
  expect(onLongPress).toHaveBeenCalledTimes(1);
});

it('announces the error of a field when it appears', () => {
  render(<TextField label="Your name" />);

  screen.rerender(<TextField label="Your name" error="Too short." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Too short.');
});
