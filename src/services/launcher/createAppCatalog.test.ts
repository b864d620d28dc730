import { createFakeApp, createFakeLauncher } from '../../../dev/fakes/fakeLauncher';

import { createAppCatalog } from './createAppCatalog';

function createHarness() {
  const launcher = createFakeLauncher();
  return { launcher, catalog: createAppCatalog({ launcher }) };
}

it('does not query the apps before the drawer first opens', () => {
  const { launcher } = createHarness();
  const listApps = jest.spyOn(launcher, 'listApps');

  launcher.setApps([]);

  expect(listApps).not.toHaveBeenCalled();
});

it('excludes this app but not one whose package name extends it', async () => {
  const { launcher, catalog } = createHarness();
  launcher.apps = [{ id: `${launcher.packageName}.tools/.Main`, label: 'Tools', iconUri: null }];

  await catalog.refresh();

  expect(catalog.store.getState().apps).toEqual(launcher.apps);
});

it('keeps the previous list when a refresh fails', async () => {
  const { launcher, catalog } = createHarness();
  await catalog.refresh();
  launcher.failsListing = true;

  await catalog.refresh();

  expect(catalog.store.getState()).toEqual({ status: 'ready', apps: launcher.apps });
});

it('ignores an earlier query that finishes last', async () => {
  const { launcher, catalog } = createHarness();
  let resolveEarlierQuery;
  jest
    .spyOn(launcher, 'listApps')
    .mockReturnValueOnce(new Promise((resolve) => (resolveEarlierQuery = resolve)));
  const earlierRefresh = catalog.refresh();
  await catalog.refresh();

  resolveEarlierQuery([createFakeApp('Removed')]);
  await earlierRefresh;

  expect(catalog.store.getState().apps).toEqual(launcher.apps);
});
