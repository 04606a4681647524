import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { renderComponent } from '../../../test/renderComponent';
import { press } from '../../../test/userActions';
import { Button, DateRangeSheet, DateSheet, Sheet, useConfirm } from '..';

afterEach(() => jest.restoreAllMocks());

function DeleteButton({ onAnswer }) {
  const confirm = useConfirm();
  return (
    <Button
      label="Delete draft"
      onPress={() =>
        confirm({ title: 'Delete?', confirmLabel: 'Delete' }).then(onAnswer)
      }
    />
  );
}

test.each([
  ['Delete', true],
  ['Cancel', false],
  ['Close', false],
])('pressing %s resolves a confirmation to %s', async (name, expected) => {
  const onAnswer = jest.fn();
  await renderComponent(<DeleteButton onAnswer={onAnswer} />);
  await press('Delete draft');

  await press(name);

  expect(onAnswer).toHaveBeenCalledWith(expected);
});

test('an open sheet hides the screen behind it from screen readers', async () => {
  await renderComponent(<DeleteButton onAnswer={jest.fn()} />);

  await press('Delete draft');

  expect(screen.queryByRole('button', { name: 'Delete draft' })).toBeNull();
});

test('a sheet stays mounted when one that opened before it unmounts', async () => {
  const renderSheets = hasFirstSheet => (
    <>
      {hasFirstSheet && <Sheet isOpen title="First" onClose={jest.fn()} />}
      <Sheet isOpen title="Second" onClose={jest.fn()} />
    </>
  );
  await renderComponent(renderSheets(true));
  const title = await screen.findByText('Second');

  await screen.rerenderAsync(renderSheets(false));

  expect(screen.getByText('Second') === title).toBe(true);
});

test("Android's back button closes an open sheet and goes no further", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await renderComponent(<Sheet isOpen title="Filters" onClose={onClose} />);
  const [, handleBackPress] = addEventListener.mock.lastCall;

  const isHandled = await act(async () => handleBackPress());

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(isHandled).toBe(true);
});

test("VoiceOver's escape gesture closes an open sheet", async () => {
  const onClose = jest.fn();
  await renderComponent(<Sheet isOpen title="Filters" onClose={onClose} />);

  fireEvent(await screen.findByText('Filters'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a date sheet disables the dates outside its limits', async () => {
  await renderComponent(
    <DateSheet
      isOpen
      title="Date"
      today="2026-03-10"
      minDate="2026-03-05"
      maxDate="2026-03-10"
      onClose={jest.fn()}
      onSelect={jest.fn()}
    />,
  );

  const enabledDays = await screen.findAllByRole('button', {
    name: /^\d+ Mar 2026$/,
    disabled: false,
  });

  expect(enabledDays.map(day => day.props.accessibilityLabel)).toEqual(
    [5, 6, 7, 8, 9, 10].map(day => `${day} Mar 2026`),
  );
});

test.each([
  [[4], { from: '2026-03-04', to: '2026-03-04' }],
  [[4, 9], { from: '2026-03-04', to: '2026-03-09' }],
  [[9, 4], { from: '2026-03-04', to: '2026-03-09' }],
  [[4, 9, 6], { from: '2026-03-06', to: '2026-03-06' }],
])('pressing the days %j selects the range %j', async (days, expected) => {
  const onApply = jest.fn();
  await renderComponent(
    <DateRangeSheet
      isOpen
      range={{}}
      today="2026-03-10"
      onClose={jest.fn()}
      onApply={onApply}
    />,
  );

  for (const day of days) {
    await press(`${day} Mar 2026`);
  }
  await press('Apply');

  expect(onApply).toHaveBeenCalledWith(expected);
});

test('a date sheet does not page past the month of maxDate', async () => {
  await renderComponent(
    <DateSheet
      isOpen
      title="Date"
      today="2026-03-10"
      maxDate="2026-03-10"
      onClose={jest.fn()}
      onSelect={jest.fn()}
    />,
  );

  const nextMonthArrow = await screen.findByTestId(
    'calendar.header.rightArrow',
    { includeHiddenElements: true },
  );

  expect(nextMonthArrow).toBeDisabled();
});
