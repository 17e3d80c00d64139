import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '../../src/api/ApiError';
import { AppText } from '../../src/components/AppText';
import { PagedList } from '../../src/components/PagedList';
import { renderWithProviders } from '../support/renderWithProviders';

jest.useFakeTimers();

function renderList(query, listProps) {
  renderWithProviders(() => (
    <PagedList
      query={{ refetch: jest.fn(), ...query }}
      renderRow={item => <AppText>Row {item.id}</AppText>}
      empty={<AppText>Nothing yet</AppText>}
      {...listProps}
    />
  ));
  act(() => jest.advanceTimersByTime(200));
}

test('a failed request shows its reason instead of the empty state', () => {
  renderList({ error: new ApiError({ message: 'That took too long.' }) });

  expect(screen.getByText('That took too long.')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing yet')).toBeNull();
});

test('a retry refreshes everything that pull to refresh does', () => {
  const onRefresh = jest.fn();
  renderList({ error: new ApiError({ message: 'No signal.' }) }, { onRefresh });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(onRefresh).toHaveBeenCalledTimes(1);
});

test('cached rows are hidden once the server refuses the list', () => {
  renderList({
    data: [{ id: '1' }],
    error: new ApiError({ status: 403, message: 'No.' }),
  });

  expect(screen.queryByText('Row 1')).toBeNull();
});

test('a list of 10,000 rows mounts fewer than 40', () => {
  renderList({
    data: Array.from({ length: 10000 }, (_, index) => ({ id: String(index) })),
  });

  expect(screen.getAllByText(/^Row/).length).toBeLessThan(40);
});
