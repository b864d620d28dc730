import { MAX_LOG_LINE_COUNT } from '@/services/diagnostics/diagnosticLog';

import { renderApp } from '../renderApp';
import { renderWirelessApp } from '../renderWirelessApp';

const route = { name: 'ConnectionCheck' };

async function shareLog({ press, device }) {
  await press('Share log');
  return device.files.sharedFiles[0].text;
}

/** Connects over the real link with a GPS fix, then loses the link and reconnects. */
async function renderAfterReconnection() {
  const app = await renderWirelessApp({ route });
  await app.advanceBy(10_000);
  await app.simulateEvent(() => app.transport.dropLink());
  await app.advanceBy(20_000);
  return app;
}

it('records the stages and the error of a connection', async () => {
  const log = await shareLog(await renderAfterReconnection());

  expect(log).toMatch(/stage=join.*status=connected.*error=connectionLost.*status=connected/s);
});

it('holds no passphrase, network name, key or phone name', async () => {
  const app = await renderAfterReconnection();
  const { ssid, passphrase } = app.radios.wifiDirect.getGroup();
  const secureValues = [...app.device.secureStorage.items.values()]
    .join(' ')
    .match(/[\w+/=-]{16,}/g);

  const log = await shareLog(app);

  for (const secret of [ssid, passphrase, app.phone.identity.name, ...secureValues]) {
    expect(log).not.toContain(secret);
  }
});

it.each([
  ['MAC or IPv6 address', /([0-9a-f]{2}:){3}|::/i],
  ['IPv4 address', /\d+\.\d+\.\d+\.\d+/],
  ['position', /[=\s]-?(52\.5|13\.4)/],
])('holds no %s', async (_description, pattern) => {
  expect(await shareLog(await renderAfterReconnection())).not.toMatch(pattern);
});

it('keeps only the latest lines', async () => {
  const app = await renderApp({
    prepare: ({ linkScript }) => (linkScript.isPhoneInRange = false),
  });
  // Without a React tree and in the background, two hours of retries are cheap to simulate.
  app.unmount();
  app.device.lifecycle.setForeground(false);
  await app.advanceBy(2 * 3_600_000);
  await app.remount();
  await app.navigate(route);

  const eventLines = (await shareLog(app)).match(/^\d{4}-/gm);

  expect(eventLines).toHaveLength(MAX_LOG_LINE_COUNT);
});

it('records a protocol warning', async () => {
  const app = await renderApp({ route });

  app.device.getPeerLink().emitWarning('The phone reported a framing error');

  expect(await shareLog(app)).toContain('protocol The phone reported a framing error');
});
