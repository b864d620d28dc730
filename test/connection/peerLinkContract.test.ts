import { encodeMessage } from '@/services/pairing/messageCodec';
import { SETUP_PORT } from '@/services/pairing/setupProtocol';
import { JoinStatus } from '@/services/projection/proto';
import type { PairRequest } from '@/types/pairing';
import type { AttemptOptions, PeerLink } from '@/types/peerLink';

import { FAKE_PHONE } from '../../dev/fakePeerLink';

import {
  createCredential,
  createFakeLinkSetup,
  createWirelessLinkSetup,
} from './connectionHarness';

const SETTLE_DURATION_MS = 15_000;
const PAIRING_CODE = '482917';
const OPTIONS: AttemptOptions = {
  credential: createCredential(),
  profile: {
    screenSizePx: { width: 1920, height: 1080 },
    audioOutput: 'device',
    controlSize: 'large',
    isLocationAvailable: false,
  },
  selectResolution: () => '720p',
};

async function createFakeSubject() {
  const { peerLink, clock } = await createFakeLinkSetup();
  return {
    peerLink: peerLink as PeerLink,
    clock,
    removePhone: () => peerLink.setPhoneInRange(false),
    refuseAttempts: () => void (peerLink.script.failure = 'phoneRefused'),
    exitFromPhone: peerLink.exitFromPhone,
    playMusic: () => peerLink.setPlayback({ state: 'playing', title: null, artist: null }),
    sendPairRequest: () => peerLink.sendPairRequest(),
    getHandshakeCount: () => peerLink.record.handshakeCount,
    getTouchCount: () => peerLink.record.touches.length,
  };
}

async function createWirelessSubject() {
  const { peerLink, clock, phone, transport, wifiDirect, tcp } = await createWirelessLinkSetup();
  return {
    peerLink,
    clock,
    removePhone: () => phone.setInRange(false),
    refuseAttempts: () => void (phone.behavior.joinStatus = JoinStatus.CHECK_PHONE),
    exitFromPhone: () => transport.getPhone().actions.requestShutdown(),
    playMusic: () => void transport.getPhone().actions.playAudio('media'),
    sendPairRequest() {
      wifiDirect.addClient(FAKE_PHONE.peerMac);
      const request = { code: PAIRING_CODE, phoneName: FAKE_PHONE.name, bssid: null };
      tcp
        .dial(FAKE_PHONE.ipAddress, SETUP_PORT)
        ?.write(encodeMessage({ type: 'pairRequest', ...request }));
    },
    getHandshakeCount: () => transport.record.handshakeCount,
    getTouchCount: () => transport.getPhone().record.touches.length,
  };
}

describe.each([
  ['fake', createFakeSubject],
  ['wireless', createWirelessSubject],
])('PeerLink contract: %s link', (_name, createSubject) => {
  async function setUpLink() {
    const subject = await createSubject();
    const { peerLink, clock } = subject;
    const events: string[] = [];
    peerLink.onGroupFormed(({ phoneId }) => events.push(`groupFormed ${phoneId}`));
    peerLink.onConnected(({ phoneId }) => events.push(`connected ${phoneId}`));
    peerLink.onError((code) => events.push(`error ${code}`));
    peerLink.onPhoneExit(() => events.push('phoneExit'));
    peerLink.setListening(true);

    const waitUntilSettled = () => clock.advanceBy(SETTLE_DURATION_MS);
    return { ...subject, events, waitUntilSettled };
  }

  async function setUpSession() {
    const subject = await setUpLink();
    subject.peerLink.connect(OPTIONS);
    await subject.waitUntilSettled();
    subject.events.length = 0;
    return subject;
  }

  async function setUpPairRequest() {
    const subject = await setUpLink();
    const requests: PairRequest[] = [];
    subject.peerLink.onPairRequest((request) => requests.push(request));
    subject.peerLink.setPairingCode(PAIRING_CODE);
    await subject.peerLink.startAdvertising('Binnacle');
    subject.sendPairRequest();
    await subject.clock.advanceBy(1000);
    return { ...subject, requests };
  }

  it('reports group formation and then the connection', async () => {
    const { peerLink, events, waitUntilSettled } = await setUpLink();
    peerLink.connect(OPTIONS);
    await waitUntilSettled();
    expect(events).toEqual(['groupFormed Pixel 9', 'connected Pixel 9']);
  });

  it('passes through the stages in order', async () => {
    const { peerLink, waitUntilSettled } = await setUpLink();
    const stages = new Set<string>();
    peerLink.onStageChange((stage) => stages.add(stage));
    peerLink.connect(OPTIONS);
    await waitUntilSettled();
    expect([...stages]).toEqual(['group', 'wake', 'bootstrap', 'join', 'handshake']);
  });

  it('emits nothing from within connect', async () => {
    const { peerLink } = await setUpLink();
    const onStageChange = jest.fn();
    peerLink.onStageChange(onStageChange);
    peerLink.connect(OPTIONS);
    expect(onStageChange).not.toHaveBeenCalled();
  });

  it('ignores connect during a session', async () => {
    const { peerLink, waitUntilSettled, getHandshakeCount } = await setUpSession();
    peerLink.connect(OPTIONS);
    await waitUntilSettled();
    expect(getHandshakeCount()).toBe(1);
  });

  it('reports an absent phone once', async () => {
    const { peerLink, events, waitUntilSettled, removePhone } = await setUpLink();
    removePhone();
    peerLink.connect(OPTIONS);
    await waitUntilSettled();
    expect(events).toEqual(['error phoneNotFound']);
  });

  it('reports a refusal', async () => {
    const { peerLink, events, waitUntilSettled, refuseAttempts } = await setUpLink();
    refuseAttempts();
    peerLink.connect(OPTIONS);
    await waitUntilSettled();
    expect(events.at(-1)).toBe('error phoneRefused');
  });

  it('reports a lost session once', async () => {
    const { events, waitUntilSettled, removePhone } = await setUpSession();
    removePhone();
    await waitUntilSettled();
    expect(events).toEqual(['error connectionLost']);
  });

  it('reports an exit on the phone without an error', async () => {
    const { events, waitUntilSettled, exitFromPhone } = await setUpSession();
    exitFromPhone();
    await waitUntilSettled();
    expect(events).toEqual(['phoneExit']);
  });

  it.each([0, 300, 1000, 1900])('is silent after a disconnect at %d ms', async (elapsedMs) => {
    const { peerLink, clock, events, waitUntilSettled } = await setUpLink();
    peerLink.connect(OPTIONS);
    await clock.advanceBy(elapsedMs);
    peerLink.disconnect();
    events.length = 0;
    await waitUntilSettled();
    expect(events).toEqual([]);
  });

  it('connects again directly after a disconnect', async () => {
    const { peerLink, events, waitUntilSettled } = await setUpSession();
    peerLink.disconnect();
    peerLink.connect(OPTIONS);
    await waitUntilSettled();
    expect(events).toEqual(['groupFormed Pixel 9', 'connected Pixel 9']);
  });

  it('shows video in the selected resolution', async () => {
    const { peerLink } = await setUpSession();
    expect(peerLink.getProjectionState()).toMatchObject({
      isVideoVisible: true,
      videoGeometry: { frame: { width: 1280, height: 720 } },
    });
  });

  it('keeps audio and hides video while paused', async () => {
    const { peerLink, waitUntilSettled, playMusic } = await setUpSession();
    playMusic();
    peerLink.pauseProjection();
    await waitUntilSettled();
    expect(peerLink.getProjectionState()).toMatchObject({
      isVideoVisible: false,
      activeAudioChannels: ['media'],
    });
  });

  it('resumes video without a new handshake', async () => {
    const { peerLink, waitUntilSettled, getHandshakeCount } = await setUpSession();
    const visibilities: boolean[] = [];
    peerLink.onFrame((isVisible) => visibilities.push(isVisible));
    peerLink.pauseProjection();
    await waitUntilSettled();
    peerLink.resumeProjection();
    await waitUntilSettled();
    expect(visibilities).toEqual([false, true]);
    expect(getHandshakeCount()).toBe(1);
  });

  it('forwards touches', async () => {
    const { peerLink, waitUntilSettled, getTouchCount } = await setUpSession();
    peerLink.sendTouch({ phase: 'down', pointerId: 0, x: 0.5, y: 0.5 });
    peerLink.sendTouch({ phase: 'up', pointerId: 0, x: 0.5, y: 0.5 });
    await waitUntilSettled();
    expect(getTouchCount()).toBe(2);
  });

  it('has statistics only during a session', async () => {
    const { peerLink, waitUntilSettled } = await setUpSession();
    expect((await peerLink.getStatistics())?.renderedFrameCount).toBeGreaterThan(0);
    peerLink.disconnect();
    await waitUntilSettled();
    expect(await peerLink.getStatistics()).toBeNull();
  });

  it('keeps the group after a disconnect until it is released', async () => {
    const { peerLink, waitUntilSettled } = await setUpSession();
    peerLink.disconnect();
    await waitUntilSettled();
    expect(peerLink.getLinkStatus().group).toMatchObject({ band: '5GHz' });
    peerLink.releaseGroup();
    await waitUntilSettled();
    expect(peerLink.getLinkStatus().group).toBeNull();
  });

  it('reports the start and the end of pairing', async () => {
    const { peerLink } = await setUpLink();
    const changes: boolean[] = [];
    peerLink.onPairingChange((isPairing) => changes.push(isPairing));
    await peerLink.startAdvertising('Binnacle');
    peerLink.stopAdvertising();
    expect(changes).toEqual([true, false]);
  });

  it('delivers a pair request that carries the code', async () => {
    const { requests } = await setUpPairRequest();
    const { name: phoneName, peerMac, ipAddress } = FAKE_PHONE;
    expect(requests).toEqual([{ code: PAIRING_CODE, phoneName, peerMac, ipAddress }]);
  });

  it('accepts a request only with its code', async () => {
    const { peerLink } = await setUpPairRequest();
    expect(peerLink.accept('000000')).toBe(false);
    expect(peerLink.accept(PAIRING_CODE)).toBe(true);
  });
});
