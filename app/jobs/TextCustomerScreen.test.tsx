import { fireEvent, screen } from '@testing-library/react-native';

import { openJobDetail } from '../../tests/support/openJobDetail';
import { pressButton, pressControl } from '../../tests/support/renderApp';

const EXPECTED_ENTRY = { op: 'note.create', payload: { kind: 'customer', body: 'Text sent: Ready at 5.' } };

/** Types a message, for which the messaging app will report `result`. */
async function typeMessage(result = 'sent') {
  const app = await openJobDetail({ role: 'mechanic' });
  app.services.messaging.composeText.mockResolvedValue(result);
  await pressButton('Text');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Ready at 5.');
  return app;
}

test('a topic fills in its message', async () => {
  await openJobDetail();
  await pressButton('Text');

  await pressControl('radio', 'Ready');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    "Hi Nora Whitfield, it's Mia from Canal Street Cycles. Your bike (Brompton C Line) is ready.",
  );
});

test('an edited message stays when its replacement is cancelled', async () => {
  await typeMessage();

  await pressControl('radio', 'Ready');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Ready at 5.');
});

test('the messaging app opens with the edited message', async () => {
  const { services } = await typeMessage();

  await pressButton('Open messaging app');

  expect(services.messaging.composeText).toHaveBeenCalledWith('(802) 555-0142', 'Ready at 5.');
});

test('a text that the system reports sent is logged', async () => {
  const app = await typeMessage('sent');

  await pressButton('Open messaging app');

  expect(app.listOutboxEntries()).toMatchObject([EXPECTED_ENTRY]);
});

test('a text with an unknown result is logged when the user confirms it', async () => {
  const app = await typeMessage('unknown');
  app.answerNextDialog('Yes, I sent it');

  await pressButton('Open messaging app');

  expect(app.listOutboxEntries()).toMatchObject([EXPECTED_ENTRY]);
});

test.each(['unknown', 'cancelled', 'failed'])('an unconfirmed text with result %s stays a draft', async (result) => {
  const app = await typeMessage(result);

  await pressButton('Open messaging app');

  expect(app.listOutboxEntries()).toEqual([]);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Ready at 5.');
});

test('a failure of the messaging app is shown', async () => {
  await typeMessage('failed');

  await pressButton('Open messaging app');

  expect(screen.getByText('The text was not sent')).toBeOnTheScreen();
});

test('a note that could not be stored is retried without a second text', async () => {
  const app = await typeMessage('sent');
  app.services.storage.failOnce('write', 'outbox');
  await pressButton('Open messaging app');

  await pressButton('Add to the job');

  expect(app.listOutboxEntries()).toMatchObject([EXPECTED_ENTRY]);
  expect(app.services.messaging.composeText).toHaveBeenCalledTimes(1);
});

test('a device that cannot send texts says so and offers Copy', async () => {
  const { services } = await openJobDetail();
  services.messaging.canSendTexts.mockResolvedValue(false);

  await pressButton('Text');

  expect(screen.getByText(/This device cannot send texts/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Copy message' })).toBeOnTheScreen();
});
