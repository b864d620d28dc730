import { SAMPLE_PROFILE } from '../../../dev/phone/sampleProfile';
import { createConnectedHarness } from '../../../test/projection/sessionHarness';

import { AudioStream, type DiscoveryResponse, VehicleType } from './proto';
import { createUnitIdentity } from './unitIdentity';

function listAudioStreams(discovery: DiscoveryResponse | null) {
  return discovery?.services.map(({ mediaSink }) => mediaSink?.audioStream).filter(Boolean);
}

function hasMicrophone(discovery: DiscoveryResponse | null) {
  return discovery?.services.some((service) => service.microphoneSource);
}

it('advertises three audio sinks and a microphone with audio on the device', async () => {
  const { discovery } = (await createConnectedHarness()).phone.record;

  expect(listAudioStreams(discovery)).toEqual([
    AudioStream.GUIDANCE,
    AudioStream.SYSTEM,
    AudioStream.MEDIA,
  ]);
  expect(hasMicrophone(discovery)).toBe(true);
});

it('field case 12: the phone accepts a motorcycle with only the system sink', async () => {
  const { discovery } = (await createConnectedHarness({ audioOutput: 'phone' })).phone.record;

  expect(listAudioStreams(discovery)).toEqual([AudioStream.SYSTEM]);
  expect(hasMicrophone(discovery)).toBe(false);
  expect(discovery?.identity?.vehicleType).toBe(VehicleType.MOTORCYCLE);
});

it("field case 12: audio on the phone never requests Android's audio focus", async () => {
  const { transport, phone, deliverMessages } = await createConnectedHarness({
    audioOutput: 'phone',
  });

  phone.actions.playAudio('system');
  await deliverMessages();

  expect(phone.record.streams.system.isStarted).toBe(true);
  expect(transport.record.audioFocusRequests).toEqual([]);
});

it('uses a different vehicle id for each vehicle type', () => {
  const car = createUnitIdentity({ ...SAMPLE_PROFILE, audioOutput: 'device' });
  const motorcycle = createUnitIdentity({ ...SAMPLE_PROFILE, audioOutput: 'phone' });

  expect([car.vehicleId, motorcycle.vehicleId]).toEqual(['unit-0001-car', 'unit-0001-motorcycle']);
});

it('applies a new profile to the next connection only', async () => {
  const { transport, session, phone, connectPhone, deliverMessages } =
    await createConnectedHarness();

  session.setProfile({ ...SAMPLE_PROFILE, audioOutput: 'phone' });
  phone.actions.playAudio('media');
  await deliverMessages();
  expect(transport.record.hasAudioFocus).toBe(true);

  transport.dropLink();
  expect(hasMicrophone((await connectPhone()).record.discovery)).toBe(false);
});
