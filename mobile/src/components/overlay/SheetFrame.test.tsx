import { screen } from '@testing-library/react-native';
import { buildTestRecord } from '../../../../dev/fixtures/testRecords';
import { openRoute, pressButton, renderApp } from '../../../test/renderApp';

it('hides the snackbar when a sheet opens', async () => {
  await renderApp({
    records: [buildTestRecord('holiday')],
    route: ['HolidayEditor', { holidayId: 'holiday' }],
  });
  await pressButton('Delete');
  await screen.findByText('Holiday deleted');

  await openRoute('HolidayEditor', {});

  expect(screen.queryByText('Holiday deleted')).toBeNull();
});
