import { createDisplayPrefsStore } from './displayPrefsStore';

it('restores the preferences after a restart', async () => {
  createDisplayPrefsStore().getState().update({ fontSize: 'XL', theme: 'dark' });
  const store = createDisplayPrefsStore();

  await store.getState().restore();

  expect(store.getState()).toMatchObject({ fontSize: 'XL', theme: 'dark', fullScreen: false });
});
