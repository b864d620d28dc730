import { act, screen } from '@testing-library/react-native';

import { getActiveScreenName } from '@/navigation/navigationRef';
import licenses from '@/screens/Settings/licenses/licenses.json';
import { KeyCode } from '@/services/input/keyCodes';

import packageManifest from '../../package.json';
import { renderApp } from '../renderApp';
import { renderSettings, startRiding } from '../renderSettings';

describe('home app', () => {
  it('offers to change back once this app is the home app', async () => {
    const { press } = await renderSettings('system');

    await press(/Set as home/);

    expect(screen.getByText('Change home app')).toBeOnTheScreen();
    expect(screen.queryByText('Set as home')).toBeNull();
  });

  it('reports a device without a chooser', async () => {
    const { press } = await renderSettings('system', {
      prepare: ({ launcher }) => (launcher.failsHomeChooser = true),
    });

    await press(/Set as home/);

    expect(screen.getByText(/cannot open that settings page/)).toBeOnTheScreen();
  });
});

describe('key test', () => {
  async function renderKeyTest() {
    const app = await renderSettings('system');
    await app.press(/Key test/);
    const pressKeys = (...keyCodes: number[]) =>
      act(() => keyCodes.forEach(app.device.keys.pressKey));
    return { ...app, pressKeys };
  }

  it('names the last key and its code', async () => {
    const { pressKeys } = await renderKeyTest();

    pressKeys(KeyCode.headsetHook);

    expect(screen.getByText('Play or pause')).toBeOnTheScreen();
    expect(screen.getByText('Key code 79')).toBeOnTheScreen();
  });

  it('marks every key that was received', async () => {
    const { pressKeys } = await renderKeyTest();

    pressKeys(KeyCode.up, KeyCode.enter);

    const labels = screen.getAllByLabelText(/works$/).map((key) => key.props['aria-label']);
    expect(labels).toEqual(['Up: works', 'Enter: works']);
  });

  it('says that an unknown key is not used', async () => {
    const { pressKeys } = await renderKeyTest();

    pressKeys(29);

    expect(screen.getByText('Not used by Binnacle')).toBeOnTheScreen();
  });

  it('keeps tested keys from Android and from the phone', async () => {
    const { device, advanceBy, pressKeys } = await renderKeyTest();
    await advanceBy(3000);

    pressKeys(KeyCode.next);

    expect(device.keys.capturedKeyCodes).toEqual(
      expect.arrayContaining([KeyCode.back, KeyCode.enter]),
    );
    expect(device.getPeerLink().record).toMatchObject({ handshakeCount: 1, keys: [] });
  });

  it('stays open when two presses of Back have a key between them', async () => {
    const { pressKeys } = await renderKeyTest();

    pressKeys(KeyCode.back, KeyCode.up, KeyCode.back);

    expect(getActiveScreenName()).toBe('KeyTest');
  });

  it('closes and releases the keys on two presses of Back', async () => {
    const { device, pressKeys } = await renderKeyTest();

    pressKeys(KeyCode.back, KeyCode.back);

    expect(getActiveScreenName()).toBe('Settings');
    expect(device.keys.capturedKeyCodes).toEqual([]);
  });

  it('releases Back under the speed lock', async () => {
    const app = await renderKeyTest();

    await startRiding(app);

    expect(app.device.keys.capturedKeyCodes).not.toContain(KeyCode.back);
  });
});

describe('licences', () => {
  const route = { name: 'Licenses' } as const;

  it('shows the GPL notice and the version', async () => {
    await renderApp({ route, prepare: ({ buildInfo }) => (buildInfo.version = '2.4.1') });

    expect(screen.getByText(/GNU General Public License.*no warranty/)).toBeOnTheScreen();
    expect(screen.getByText('Version 2.4.1')).toBeOnTheScreen();
  });

  it('has no source link unless the build configures one', async () => {
    await renderApp({ route });

    expect(screen.queryByRole('button', { name: /Source code/ })).toBeNull();
  });

  it('opens the configured source link', async () => {
    const sourceUrl = 'https://example.org/binnacle';
    const { device, press } = await renderApp({
      route,
      prepare: ({ buildInfo }) => (buildInfo.sourceUrl = sourceUrl),
    });

    await press(/Source code/);

    expect(device.system.openedUrls).toEqual([sourceUrl]);
  });

  it.each([
    [/Read the licence/, 'END OF TERMS AND CONDITIONS'],
    [/Barlow Semi Condensed/, /The Barlow Project Authors/],
  ])('shows the text behind %s', async (buttonName, expectedText) => {
    const { press } = await renderApp({ route });

    await press(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('lists every runtime dependency (run `npm run generate:licenses` after adding one)', () => {
    const buildTimePackages = ['expo-build-properties'];
    const listedNames = licenses.thirdParty.map(({ name }) => name);

    const unlistedNames = Object.keys(packageManifest.dependencies).filter(
      (name) => ![...listedNames, ...buildTimePackages].includes(name),
    );

    expect(unlistedNames).toEqual([]);
  });
});
