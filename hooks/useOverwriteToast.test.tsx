import { act, screen } from '@testing-library/react-native';

import { buildNotice } from '../tests/support/builders';
import { pressButton, renderApp } from '../tests/support/renderApp';

const addNotices = (app, notices) => act(() => app.getSession().outbox.addNotices(notices));

test('a new notice shows a toast that names its field', async () => {
  const app = await renderApp();

  await addNotices(app, [buildNotice()]);

  expect(screen.getByText('Your change to requirements was overwritten')).toBeOnTheScreen();
});

test('notices that arrive together are counted in one toast', async () => {
  const app = await renderApp();

  await addNotices(app, [buildNotice(), buildNotice(), buildNotice()]);

  expect(screen.getByText('#1 Nora Whitfield, and 2 more changes')).toBeOnTheScreen();
});

test('a notice that is stored again shows no second toast', async () => {
  const app = await renderApp();
  const notice = buildNotice();
  await addNotices(app, [notice]);
  await pressButton('Review');

  await addNotices(app, [notice]);

  expect(screen.queryByRole('button', { name: 'Review' })).not.toBeOnTheScreen();
});
