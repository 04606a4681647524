import { screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { renderComponent } from '../../../test/renderComponent';
import { press } from '../../../test/userActions';
import {
  Button,
  Form,
  FormDateField,
  FormMultiSelect,
  FormTextField,
} from '..';

const WORK_OPTIONS = [
  { value: 'tyre', label: 'Tyre' },
  { value: 'battery', label: 'Battery' },
];

afterEach(() => jest.restoreAllMocks());

function SampleForm({ defaultValues, onSubmit = () => {}, children }) {
  const form = useForm({ defaultValues });
  return (
    <Form form={form}>
      {children}
      <Button
        label="Save"
        onPress={form.handleSubmit(values => onSubmit(values))}
      />
    </Form>
  );
}

test('scrolls to the topmost invalid field after a submit', async () => {
  const offsets = [900, 500];
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_ancestor, onMeasured) =>
      onMeasured(0, offsets.shift()),
    );
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
  await renderComponent(
    <SampleForm defaultValues={{ name: 'Urea', region: '', phone: '' }}>
      {['name', 'region', 'phone'].map(name => (
        <FormTextField
          key={name}
          name={name}
          label={name}
          rules={{ required: 'Required' }}
        />
      ))}
    </SampleForm>,
  );

  await press('Save');

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 476 }));
});

test('a multi-select submits every checked option', async () => {
  const onSubmit = jest.fn();
  await renderComponent(
    <SampleForm defaultValues={{ work: [] }} onSubmit={onSubmit}>
      <FormMultiSelect name="work" label="Work done" options={WORK_OPTIONS} />
    </SampleForm>,
  );
  await press('Work done');
  await press('Tyre', 'checkbox');
  await press('Battery', 'checkbox');
  await press('Done');

  await press('Save');

  expect(onSubmit).toHaveBeenCalledWith({ work: ['tyre', 'battery'] });
});

test('a date field shows the day chosen in its calendar', async () => {
  await renderComponent(
    <SampleForm defaultValues={{ spentOn: '2026-03-10' }}>
      <FormDateField name="spentOn" label="Date" today="2026-03-10" />
    </SampleForm>,
  );
  await press('Date');

  await press('4 Mar 2026');

  expect(screen.getByRole('button', { name: 'Date' })).toHaveAccessibilityValue(
    { text: '4 Mar 2026' },
  );
});
