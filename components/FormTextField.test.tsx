import { act, fireEvent, screen } from '@testing-library/react-native';
import { Formik } from 'formik';
import { fillField, pressButton } from '../test/interactions';
import { renderWithUi } from '../test/renderWithUi';
import { Button } from './Button';
import { FormTextField } from './FormTextField';

const validate = ({ email }) => (email.includes('@') ? {} : { email: 'Enter an email address' });

function renderForm() {
  renderWithUi(
    <Formik initialValues={{ email: '' }} validate={validate} onSubmit={jest.fn()}>
      {({ submitForm }) => (
        <>
          <FormTextField name="email" label="Email" />
          <Button label="Send" onPress={submitForm} />
        </>
      )}
    </Formik>,
  );
}

const blurEmail = () => act(async () => fireEvent(screen.getByLabelText('Email'), 'blur'));

test('shows an error only after the user leaves the field', async () => {
  renderForm();
  await fillField('Email', 'mia');
  expect(screen.queryByText('Enter an email address')).not.toBeOnTheScreen();

  await blurEmail();

  expect(screen.getByText('Enter an email address')).toBeOnTheScreen();
});

test('shows no error when the user leaves an empty field', async () => {
  renderForm();

  await blurEmail();

  expect(screen.queryByText('Enter an email address')).not.toBeOnTheScreen();
});

test('shows the error of an empty field on submission', async () => {
  renderForm();

  await pressButton('Send');

  expect(await screen.findByText('Enter an email address')).toBeOnTheScreen();
});
