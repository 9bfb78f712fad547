import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, TextInput } from 'react-native';
import { Dialog } from '../../src/components/ui/Dialog';
import { TextField } from '../../src/components/ui/TextField';

jest.useFakeTimers();
beforeEach(() => void jest.clearAllMocks());

function renderDialog({ isBusy = false, onCancel = () => {} } = {}) {
  render(
    <Dialog title="Rename" confirm={{ label: 'Save', isBusy, onPress() {} }} onCancel={onCancel}>
      <TextField label="Title" autoFocus />
    </Dialog>,
  );
  return screen.UNSAFE_getByType(Modal);
}

test("only on Android, a dialog's field waits for its window before it takes the focus", () => {
  const modal = renderDialog();
  const isFocusedOnMount =
    screen.getByLabelText('Title').props.autoFocus ||
    TextInput.prototype.focus.mock.calls.length > 0;
  fireEvent(modal, 'show');
  act(() => jest.runOnlyPendingTimers());
  expect(isFocusedOnMount).toBe(Platform.OS === 'ios');
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test.each([
  [false, 1],
  [true, 0],
])('with isBusy %s, the Back button cancels a dialog %i times', (isBusy, expectedCount) => {
  const onCancel = jest.fn();
  fireEvent(renderDialog({ isBusy, onCancel }), 'requestClose');
  expect(onCancel).toHaveBeenCalledTimes(expectedCount);
});

test("a field's error is a native live region", () => {
  render(<TextField label="Title" error="must not be empty" />);
  expect(screen.getByText('Title must not be empty.').props.accessibilityLiveRegion).toBe('polite');
});
