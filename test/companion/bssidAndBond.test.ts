import { FAKE_PHONE } from '../../dev/fakes/fakePairingLink';
import { SECOND_PHONE } from '../secondPhone';

import { createHiddenBssidHarness, createSetupHarness } from './createSetupHarness';
import { BONDED_RECORD, WIFI_ONLY_RECORD } from './expectedRecords';

describe('the BSSID check', () => {
  it('keeps the group if the head unit derives its BSSID', async () => {
    const { completeSetup, radios, getSetupState } = await createSetupHarness();
    await completeSetup();
    expect(getSetupState().bssidStatus).toBe('derived');
    expect(radios.wifiDirect.record.groupCount).toBe(1);
  });

  it('uses a BSSID that survived a recreation for later groups', async () => {
    const { completeSetup, groupOwner, getSetupState } = await createHiddenBssidHarness(true);
    await completeSetup();
    const { bssidStatus } = getSetupState();
    await groupOwner.recreateGroup();
    expect(bssidStatus).toBe('stable');
    expect(await groupOwner.resolveBssid()).toBe('AA:BB:CC:DD:EE:00');
  });

  it('uses a BSSID that changed for the current group only', async () => {
    const harness = await createHiddenBssidHarness(false);
    await harness.completeSetup();
    expect(harness.getSetupState().bssidStatus).toBe('unstable');
    expect(await harness.groupOwner.resolveBssid()).toBe(
      harness.radios.wifiDirect.getGroup().bssid,
    );
    await harness.groupOwner.recreateGroup();
    expect(await harness.groupOwner.resolveBssid()).toBeNull();
  });

  it('does not take a cached scan result as proof of stability', async () => {
    const harness = await createHiddenBssidHarness(false);
    await harness.sendAcceptedRequest();
    harness.device.script.isScanThrottled = true;
    await harness.clock.advanceBy(10_000);
    expect(harness.getSetupState()).toMatchObject({ step: 'done', bssidStatus: 'unknown' });
  });

  it("does not recreate the group during another phone's session", async () => {
    const { completeSetup, groupOwner, radios, getSetupState } =
      await createHiddenBssidHarness(true);
    const group = radios.wifiDirect.getGroup();
    groupOwner.holdForSession();
    await completeSetup();
    expect(getSetupState().bssidStatus).toBe('unstable');
    expect(radios.wifiDirect.getGroup()).toBe(group);
  });
});

describe('the Bluetooth bond', () => {
  it.each([
    ['head unit', ({ pairing }) => pairing.skipBond()],
    ['phone', ({ flow }) => flow.skipBond()],
  ])('can be skipped on the %s', async (_side, skipBond) => {
    const harness = await createSetupHarness();
    await harness.sendAcceptedRequest();
    skipBond(harness);
    await harness.clock.advanceBy(0);
    expect(harness.getSetupState()).toMatchObject({ step: 'done', hasBluetoothBond: false });
    expect(harness.getPairingState()).toMatchObject({ step: 'paired', hasBluetoothBond: false });
    expect(harness.getPhones()).toEqual([WIFI_ONLY_RECORD]);
  });

  it("continues when the head unit's Bluetooth turns on", async () => {
    const { completeSetup, radios, clock, getPairingState, getPhones } = await createSetupHarness();
    radios.bluetooth.setEnabled(false);
    await completeSetup();
    expect(getPairingState().errorCode).toBe('bluetoothOff');
    radios.bluetooth.setEnabled(true);
    await clock.advanceBy(20_000);
    expect(getPhones()).toEqual([BONDED_RECORD]);
  });

  it("continues when the phone's Bluetooth turns on", async () => {
    const { completeSetup, device, clock, getSetupState, getPhones } = await createSetupHarness();
    device.phone.setSwitches({ isBluetoothOn: false });
    await completeSetup();
    expect(getSetupState().requirement.name).toBe('bluetoothOff');
    device.phone.setSwitches({ isBluetoothOn: true });
    await clock.advanceBy(10_000);
    expect(getPhones()).toEqual([BONDED_RECORD]);
  });

  it('can be repeated after a refusal', async () => {
    const { completeSetup, device, flow, clock, getSetupState } = await createSetupHarness();
    device.script.refusesBond = true;
    await completeSetup();
    expect(getSetupState().hasBondFailed).toBe(true);
    device.script.refusesBond = false;
    flow.retryBond();
    await clock.advanceBy(10_000);
    expect(getSetupState()).toMatchObject({ step: 'done', hasBluetoothBond: true });
  });

  it('fails for a bond that only the phone still has', async () => {
    const { completeSetup, device, getSetupState, getPhones } = await createSetupHarness();
    device.script.bondedDevices = [{ name: 'Spare phone', address: 'A4:AA:BB:CC:DD:01' }];
    await completeSetup();
    expect(getSetupState().hasBondFailed).toBe(true);
    expect(getPhones()).toEqual([WIFI_ONLY_RECORD]);
  });

  it('does not guess between two bonded devices with the same name', async () => {
    const { completeSetup, device, radios, getPhones } = await createSetupHarness();
    device.script.bondedDevices = [{ name: 'Spare phone', address: 'A4:AA:BB:CC:DD:01' }];
    radios.bluetooth.addBond({ name: FAKE_PHONE.name, address: SECOND_PHONE.bluetoothAddress });
    radios.bluetooth.addBond({ name: FAKE_PHONE.name, address: FAKE_PHONE.bluetoothAddress });
    await completeSetup();
    expect(getPhones()).toEqual([WIFI_ONLY_RECORD]);
  });
});
