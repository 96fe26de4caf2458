import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView, TextInput, View } from 'react-native';

import { SubmitButton } from './SubmitButton';
import { TextField } from './TextField';
import { useParsedForm } from './useParsedForm';
import { renderComponent } from '../../../test/support/renderComponent';
import { ValidationError } from '../../domain/ValidationError';
import { Sheet } from '../sheet/Sheet';

function TestForm({ hasRate = true, submitError }) {
  const form = useParsedForm({
    defaultValues: { name: '', rate: '', note: '' },
    parsers: {},
    issueFields: { required: 'name' },
    onSubmit: () => Promise.reject(submitError),
  });
  return (
    <Sheet title="Worker" footer={<SubmitButton form={form} label="Save" />}>
      <TextField field={form.fields.name} label="Name" />
      {hasRate && <TextField field={form.fields.rate} label="Rate" inputMode="decimal" />}
      <TextField field={form.fields.note} label="Note" />
    </Sheet>
  );
}

const getFocusedLabels = () =>
  TextInput.prototype.focus.mock.contexts.map(({ props }) => props['aria-label']);
const getAnnouncements = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([message]) => message);

beforeEach(() => jest.clearAllMocks());

describe('TextField', () => {
  it('moves the focus past an unmounted field on Next', () => {
    renderComponent(<TestForm hasRate={false} />);

    fireEvent(screen.getByLabelText('Name'), 'submitEditing');

    expect(getFocusedLabels()).toEqual(['Note']);
  });

  it('moves the focus to a field that mounted later on Next', () => {
    renderComponent(<TestForm hasRate={false} />);
    screen.rerender(<TestForm />);

    fireEvent(screen.getByLabelText('Name'), 'submitEditing');

    expect(getFocusedLabels()).toEqual(['Rate']);
  });

  it('shows Done in the last field', () => {
    renderComponent(<TestForm />);

    expect(screen.getByLabelText('Note')).toHaveProp('enterKeyHint', 'done');
  });

  it('adds a Done button to the iOS number pad', () => {
    renderComponent(<TestForm />);

    expect(screen.getByLabelText('Rate')).toHaveProp('inputAccessoryViewButtonLabel', 'Done');
  });

  it('stays in view while focused when its sheet shrinks', () => {
    View.prototype.measureLayout.mockImplementationOnce((_, onSuccess) =>
      onSuccess(0, 200, 300, 80),
    );
    renderComponent(<TestForm />);
    fireEvent(screen.getByLabelText('Note'), 'focus');

    fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
      nativeEvent: { layout: { height: 150 } },
    });

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 130, animated: false });
  });

  it.each([
    ['Name, Fill in this field.', new ValidationError({ code: 'required' })],
    ['Could not save — storage full or busy', new Error('SQLITE_FULL')],
  ])('announces "%s" after a failed save', async (expectedMessage, submitError) => {
    renderComponent(<TestForm submitError={submitError} />);

    await act(async () => fireEvent.press(screen.getByLabelText('Save')));

    expect(getAnnouncements()).toEqual([expectedMessage]);
  });
});
