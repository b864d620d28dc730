import * as fc from 'fast-check';

import { phonesRecord } from '@/store/phoneStore';

import { getFuzzRunCount } from '../fuzz';
import { SECOND_PHONE } from '../secondPhone';

import { createHiddenBssidHarness, createSetupHarness } from './createSetupHarness';
import { BONDED_RECORD, WIFI_ONLY_RECORD } from './expectedRecords';

const WRONG_CODE = '000000';

describe('the real client against the real server', () => {
  it('saves a complete record', async () => {
    const { completeSetup, getPhones, getSetupState } = await createSetupHarness();
    await completeSetup();
    expect(getPhones()).toEqual([BONDED_RECORD]);
    expect(getSetupState()).toMatchObject({ step: 'done', hasBluetoothBond: true });
  });

  it('leaves no socket, record, client or timeout behind', async () => {
    const { completeSetup, radios, clock, device } = await createSetupHarness();
    await completeSetup();
    expect(radios.tcp.listOpenPorts()).toEqual([]);
    expect(radios.tcp.getOpenStreamCount()).toBe(0);
    expect(radios.wifiDirect.record.services).toEqual([]);
    expect(radios.wifiDirect.getGroup().clientAddresses).toEqual([]);
    expect(device.wifi.record.isDiscovering).toBe(false);
    expect(clock.getPendingTimeoutCount()).toBe(0);
  });

  it('updates the record of a phone that pairs again', async () => {
    const { completeSetup, reopenPairing, getPhones, device } = await createSetupHarness();
    await completeSetup();
    const [{ id }] = getPhones();
    await reopenPairing();
    await completeSetup();
    expect(getPhones()).toEqual([{ ...BONDED_RECORD, id }]);
    expect(device.script.bondedDevices).toHaveLength(1);
  });

  it('recognises a phone by its bond after its Wi-Fi Direct address changed', async () => {
    const { completeSetup, reopenPairing, getPhones, device } = await createSetupHarness();
    await completeSetup();
    await reopenPairing();
    device.script.peerMac = SECOND_PHONE.peerMac;
    await completeSetup();
    expect(getPhones()).toEqual([{ ...BONDED_RECORD, peerMac: SECOND_PHONE.peerMac }]);
  });

  it.each([
    ['a 200-character name', 'N'.repeat(200), 'N'.repeat(40)],
    ['a name of 200 emoji', '🏍'.repeat(200), '🏍'.repeat(40)],
    ['a right-to-left name', ' هاتف العمل ', 'هاتف العمل'],
    ['a blank name', '  ', 'Android'],
  ])('saves a complete record for %s', async (_description, name, expectedName) => {
    const { completeSetup, getPhones, device } = await createSetupHarness();
    device.script.name = name;
    await completeSetup();
    expect(getPhones()).toEqual([{ ...BONDED_RECORD, name: expectedName }]);
  });
});

describe('refusals', () => {
  it('saves nothing for a wrong code', async () => {
    const { submitCode, getPhones, getSetupState, pairing } = await createSetupHarness();
    await submitCode(WRONG_CODE);
    pairing.acceptRequest();
    expect(getSetupState()).toMatchObject({ step: 'code', codeError: 'wrongCode' });
    expect(getPhones()).toEqual([]);
  });

  it('takes a corrected code without a second join or scan', async () => {
    const { submitCode, getSetupState, device } = await createSetupHarness();
    await submitCode(WRONG_CODE);
    await submitCode();
    expect(getSetupState().step).toBe('awaitingAccept');
    expect(device.wifi.record).toMatchObject({ joinCount: 1, scanCount: 1 });
  });

  it('saves nothing after Decline', async () => {
    const { submitCode, getPhones, getSetupState, pairing, clock } = await createSetupHarness();
    await submitCode();
    pairing.declineRequest();
    await clock.advanceBy(0);
    expect(getSetupState()).toMatchObject({ step: 'failed', failure: 'declined' });
    expect(getPhones()).toEqual([]);
  });

  it('replaces the code after Decline', async () => {
    const { submitCode, getPairingState, pairing } = await createSetupHarness();
    const { code } = getPairingState();
    await submitCode();
    pairing.declineRequest();
    expect(getPairingState().code).not.toBe(code);
  });

  it('refuses a second request and pairs the first phone', async () => {
    const { submitCode, createPhone, getPhones, pairing, clock } = await createSetupHarness();
    const secondPhone = createPhone(SECOND_PHONE);
    await submitCode();
    await secondPhone.submitCode();
    pairing.acceptRequest();
    await clock.advanceBy(10_000);
    expect(secondPhone.getSetupState()).toMatchObject({ step: 'failed', failure: 'busy' });
    expect(getPhones()).toEqual([BONDED_RECORD]);
  });

  it('withdraws a request that gets no answer for 120 s', async () => {
    const { submitCode, getSetupState, getPairingState, clock } = await createSetupHarness();
    await submitCode();
    await clock.advanceBy(120_000);
    expect(getSetupState().failure).toBe('noAnswer');
    expect(getPairingState()).toMatchObject({ step: 'waiting', notice: 'requestWithdrawn' });
  });
});

describe('a drop at each step', () => {
  it('saves nothing if the join fails', async () => {
    const { submitCode, getPhones, getSetupState, device } = await createSetupHarness();
    device.script.refusesJoin = true;
    await submitCode();
    expect(getSetupState().failure).toBe('unreachable');
    expect(getPhones()).toEqual([]);
  });

  it.each([
    ['the socket drops', ({ radios }) => radios.tcp.dropStreams()],
    ['the group is lost', ({ radios }) => radios.wifiDirect.destroyGroup()],
    ['Wi-Fi turns off', ({ radios }) => radios.wifiDirect.setEnabled(false)],
    ['the phone cancels', ({ flow }) => flow.goBack()],
    ['Pairing closes', ({ pairing }) => pairing.close()],
  ])('saves nothing if %s before Accept', async (_description, dropLink) => {
    const harness = await createSetupHarness();
    await harness.submitCode();
    dropLink(harness);
    await harness.clock.advanceBy(0);
    harness.pairing.acceptRequest();
    expect(harness.getPhones()).toEqual([]);
    expect(harness.getSetupState().step).not.toBe('awaitingAccept');
  });

  it('keeps a complete record if the phone does not return for the BSSID check', async () => {
    const harness = await createHiddenBssidHarness(true);
    await harness.sendAcceptedRequest();
    harness.device.script.refusesJoin = true;
    await harness.clock.advanceBy(90_000);
    expect(harness.getSetupState().failure).toBe('interrupted');
    expect(harness.getPairingState()).toMatchObject({ step: 'bonding', bssidStatus: 'unknown' });
    expect(harness.getPhones()).toEqual([WIFI_ONLY_RECORD]);
  });

  it('keeps a complete record if the socket drops before the bond', async () => {
    const harness = await createSetupHarness();
    harness.device.script.refusesBond = true;
    await harness.sendAcceptedRequest();
    harness.radios.tcp.dropStreams();
    await harness.clock.advanceBy(10_000);
    expect(harness.getSetupState().failure).toBe('interrupted');
    expect(harness.getPhones()).toEqual([WIFI_ONLY_RECORD]);
  });

  it('stores only complete records and leaks nothing in any order of events', async () => {
    const actions = {
      submit: (harness) => harness.submitCode(),
      submitWrong: (harness) => harness.submitCode(WRONG_CODE),
      accept: ({ pairing }) => pairing.acceptRequest(),
      decline: ({ pairing }) => pairing.declineRequest(),
      skipOnHeadUnit: ({ pairing }) => pairing.skipBond(),
      skipOnPhone: ({ flow }) => flow.skipBond(),
      goBack: ({ flow }) => flow.goBack(),
      dropSockets: ({ radios }) => radios.tcp.dropStreams(),
      loseGroup: ({ radios }) => radios.wifiDirect.destroyGroup(),
      toggleWifi: ({ radios }) => radios.wifiDirect.setEnabled(!radios.wifiDirect.isEnabled()),
      reopen: (harness) => harness.reopenPairing(),
    };
    const nameArbitrary = fc.constantFrom(...Object.keys(actions), 'submit', 'accept', 'accept');
    const stepArbitrary = fc.tuple(nameArbitrary, fc.constantFrom(null, 0, 1000, 3000));

    await fc.assert(
      fc.asyncProperty(
        fc.boolean(),
        fc.array(stepArbitrary, { maxLength: 14 }),
        async (isHidden, steps) => {
          const harness = await (isHidden ? createHiddenBssidHarness(true) : createSetupHarness());
          const { clock, radios, pairing } = harness;
          await harness.submitCode();
          let hasAccepted = false;
          for (const [name, delayMs] of steps) {
            hasAccepted ||= name === 'accept' && harness.getPairingState().step === 'request';
            await actions[name](harness);
            if (delayMs !== null) await clock.advanceBy(delayMs);
          }
          pairing.close();
          await clock.advanceBy(0);
          expect(radios.tcp.listOpenPorts()).toEqual([]);
          expect(radios.tcp.getOpenStreamCount()).toBe(0);
          expect(radios.wifiDirect.record.services).toEqual([]);
          expect(harness.groupOwner.store.getState().isPairing).toBe(false);
          expect(harness.getPhones()).toHaveLength(hasAccepted ? 1 : 0);
          expect(phonesRecord.schema.safeParse(harness.phones.getState()).success).toBe(true);

          await harness.flow.start();
          harness.flow.goBack();
          await clock.advanceBy(5000);
          expect(clock.getPendingTimeoutCount()).toBe(0);
        },
      ),
      { seed: 5290, numRuns: getFuzzRunCount() },
    );
  });
});
