import DateTimePicker from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { aBoard } from '../../../test/fixtures/discover';
import { renderApp, settle } from '../../../test/renderApp';
import { PhoneDayPicker } from './PhoneDayPicker';

test('west of UTC, the square that is tapped is the day that opens', async () => {
  const { api, user } = await renderApp({
    now: '2026-01-10T17:00:00-08:00',
    answers: { listLaunches: ({ date = '2026-01-11' }) => aBoard([], date) },
    views: { DayPicker: PhoneDayPicker },
  });

  await user.press(screen.getByRole('button', { name: /^Choose a day/ }));
  const picker = screen.UNSAFE_getByType(DateTimePicker).props;
  expect(picker.value.getDate()).toBe(11);
  expect(picker.maximumDate.getDate()).toBe(11);

  act(() => picker.onValueChange({}, new Date('2026-01-10T17:00:00-08:00')));
  await user.press(screen.getByText('Done'));
  await settle();

  expect(api.inputsTo('listLaunches').at(-1).date).toBe('2026-01-10');
});
