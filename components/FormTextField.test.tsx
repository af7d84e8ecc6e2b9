import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithUi } from '../test/renderWithUi';
import { Formik } from 'formik';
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

const typeEmail = (text) => act(async () => fireEvent.changeText(screen.getByLabelText('Email'), text));
const blurEmail = () => act(async () => fireEvent(screen.getByLabelText('Email'), 'blur'));

test('shows an error only after the user leaves the field', async () => {
  renderForm();
  await typeEmail('mia');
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

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(await screen.findByText('Enter an email address')).toBeOnTheScreen();
});
