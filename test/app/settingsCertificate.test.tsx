import { fireEvent, screen } from '@testing-library/react-native';

import { createPickedFile } from '../../dev/fakes/testCredential';
import { createSettingsRoute } from '../../dev/scenarios/settings';
import { createCertificatePem, createIdentity, exportKeyPem } from '../credential/testCertificates';
import { renderSettings } from '../renderSettings';

const unit = createIdentity('Garage unit');
const issuer = createIdentity('Garage CA');
const certificatePem = createCertificatePem(unit, {
  issuer,
  version: 1,
  expiresAt: '2044-03-15T12:00Z',
});
const keyPem = exportKeyPem(unit, 'pkcs1');

async function renderCertificate(setup = {}) {
  const app = await renderSettings('certificate', setup);
  return {
    ...app,
    async removeCertificate() {
      await app.press('Remove');
      fireEvent.press(screen.getByTestId('confirm'));
      await app.advanceBy(0);
    },
    async importContents(buttonName: string, ...contents: string[]) {
      app.device.files.selectedFiles = contents.map(createPickedFile);
      await app.press(buttonName);
    },
  };
}

it('shows the subject and expiry of an imported certificate after a restart', async () => {
  const { importContents, restart } = await renderCertificate({ hasCertificate: false });
  await importContents('Import', certificatePem, keyPem);

  await restart({ route: createSettingsRoute('certificate') });

  expect(screen.getByText('Garage unit')).toBeOnTheScreen();
  expect(screen.getByText(/^1[56] Mar 2044/)).toBeOnTheScreen();
});

it('connects as soon as a certificate is imported', async () => {
  const { services, importContents, advanceBy } = await renderCertificate({
    hasCertificate: false,
  });
  await advanceBy(3000);
  expect(services.connection.store.getState().errorCode).toBe('certificateMissing');

  await importContents('Import', certificatePem + keyPem);
  await advanceBy(3000);

  expect(screen.getByText('Certificate imported')).toBeOnTheScreen();
  expect(services.connection.store.getState().status).toMatch(/^(connected|paused)$/);
});

it('writes the key to secure storage only', async () => {
  const { device, importContents } = await renderCertificate();
  const keyBase64 = unit.privateKey.export({ type: 'pkcs8', format: 'der' }).toString('base64');

  await importContents('Replace', certificatePem + keyPem);

  expect([...device.secureStorage.items.values()].join()).toContain(keyBase64);
  expect([...device.keyValueStorage.items.values()].join()).not.toContain(keyBase64);
});

it('asks for the key after a file that holds only the certificate', async () => {
  const { importContents } = await renderCertificate({ hasCertificate: false });
  await importContents('Import', certificatePem);
  expect(screen.getByText(/Now choose its private key/)).toBeOnTheScreen();

  await importContents('Choose file', keyPem);

  expect(screen.getByText('Garage unit')).toBeOnTheScreen();
});

it('names a mismatched key and keeps the previous certificate', async () => {
  const { importContents, press } = await renderCertificate();

  await importContents('Replace', certificatePem, exportKeyPem(issuer));
  expect(screen.getByText(/does not belong to this certificate/)).toBeOnTheScreen();
  await press('Cancel');

  expect(screen.getByText('Test head unit')).toBeOnTheScreen();
});

it.each([
  ['Expired', { expiresAt: '2021-01-01' }],
  ['Not valid yet', { validFrom: '2040-01-01' }],
])(
  'imports a certificate that is "%s" and offers to set the date',
  async (expectedStatus, period) => {
    const { device, importContents, press } = await renderCertificate();

    await importContents('Replace', createCertificatePem(unit, period), keyPem);
    await press(/Set the date/);

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
    expect(device.system.openedPages).toEqual(['date']);
  },
);

it('removes the certificate after confirmation', async () => {
  const { device, removeCertificate } = await renderCertificate();

  await removeCertificate();

  expect(screen.getByText('No certificate')).toBeOnTheScreen();
  expect(device.secureStorage.items.has('credential')).toBe(false);
});

it('reports a failed removal and keeps the certificate', async () => {
  const { device, removeCertificate } = await renderCertificate();
  device.secureStorage.removeItem = () => Promise.reject(new Error('Simulated removal failure.'));

  await removeCertificate();

  expect(screen.getByText('Could not remove the certificate.')).toBeOnTheScreen();
  expect(screen.getByText('Test head unit')).toBeOnTheScreen();
});

it("does not offer to remove the builder's certificate", async () => {
  await renderCertificate({
    hasCertificate: false,
    prepare: ({ buildInfo }) => (buildInfo.credentialPem = certificatePem + keyPem),
  });

  expect(screen.getByText('Included with this app')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
});

it('starts, and says so, when the stored certificate is unreadable', async () => {
  await renderCertificate({
    prepare: ({ secureStorage }) => secureStorage.setItem('credential', '{'),
  });

  expect(screen.getByText('The saved certificate could not be read')).toBeOnTheScreen();
});
