import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderInApp } from '@/tests/support/render-in-app';
import { CallError } from '@candlewright/core/calls';

import { ActionButton, ConfirmSheet, ErrorNotice } from '..';

beforeEach(() => onlineManager.setOnline(true));

test('a busy button ignores presses', async () => {
  const onPress = jest.fn();
  await renderInApp(<ActionButton label="Submit" isBusy onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Submit' }));
  expect(onPress).not.toHaveBeenCalled();
});

test('a button that requires the network is disabled offline', async () => {
  onlineManager.setOnline(false);
  await renderInApp(<ActionButton label="Submit" requiresNetwork onPress={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test.each([
  ['subscribe', 'Subscribe'],
  ['linkBroker', 'Link broker'],
  ['timeout', 'Try again'],
] as const)('the error code %s offers "%s"', async (code, actionLabel) => {
  await renderInApp(<ErrorNotice error={new CallError(code, 'Refused')} onRetry={jest.fn()} />);
  expect(screen.getByRole('button', { name: actionLabel })).toBeOnTheScreen();
});

test('a confirmation reports its confirm button', async () => {
  const onConfirm = jest.fn();
  await renderInApp(
    <ConfirmSheet
      isOpen
      title="Delete?"
      message="This is final."
      confirmLabel="Delete"
      onConfirm={onConfirm}
      onClose={jest.fn()}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  expect(onConfirm).toHaveBeenCalledTimes(1);
});
