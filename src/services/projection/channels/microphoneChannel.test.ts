import { createConnectedHarness } from '../../../../test/projection/sessionHarness';
import {
  ChannelCloseSchema,
  ControlMessageId,
  MediaMessageId,
  MediaStopSchema,
  MicrophoneRequestSchema,
  Status,
} from '../proto';

async function createCapturingHarness() {
  const harness = await createConnectedHarness();
  harness.phone.actions.setMicrophoneOpen(true);
  await harness.deliverMessages();
  return harness;
}

it('starts capture and reports success', async () => {
  const { transport, phone } = await createCapturingHarness();

  expect(transport.record.isMicrophoneOn).toBe(true);
  expect(phone.record.microphoneStatuses).toEqual([Status.SUCCESS]);
});

it('assumes a window of 2 if the request names none', async () => {
  const { transport, createInjector } = await createConnectedHarness();
  const startMicrophone = jest.spyOn(transport, 'startMicrophone');

  createInjector('microphone')(MediaMessageId.MICROPHONE_REQUEST, MicrophoneRequestSchema, {
    open: true,
  });

  expect(startMicrophone).toHaveBeenCalledWith({
    channelId: 7,
    sampleRateHz: 16_000,
    maxUnacked: 2,
  });
});

it('replies with a negative status if capture is impossible', async () => {
  const { transport, phone, deliverMessages } = await createConnectedHarness();
  transport.behavior.isMicrophoneAvailable = false;

  phone.actions.setMicrophoneOpen(true);
  await deliverMessages();

  expect(phone.record.microphoneStatuses).toEqual([Status.INTERNAL_ERROR]);
});

it('stops capture and reports success when the phone closes the microphone', async () => {
  const { transport, phone, deliverMessages } = await createCapturingHarness();

  phone.actions.setMicrophoneOpen(false);
  await deliverMessages();

  expect(transport.record.isMicrophoneOn).toBe(false);
  expect(phone.record.microphoneStatuses).toEqual([Status.SUCCESS, Status.SUCCESS]);
});

it.each([
  ['MediaStop', MediaMessageId.MEDIA_STOP, MediaStopSchema],
  ['ChannelClose', ControlMessageId.CHANNEL_CLOSE, ChannelCloseSchema],
])('stops capture on %s', async (_name, messageId, schema) => {
  const { transport, createInjector } = await createCapturingHarness();

  createInjector('microphone')(messageId, schema, {});

  expect(transport.record.isMicrophoneOn).toBe(false);
});

it("does not send a previous connection's response to the next phone", async () => {
  const { transport, phone, connectPhone, deliverMessages } = await createConnectedHarness();
  let finishStart = (_hasStarted: boolean) => {};
  jest
    .spyOn(transport, 'startMicrophone')
    .mockReturnValue(new Promise((resolve) => (finishStart = resolve)));
  phone.actions.setMicrophoneOpen(true);
  await deliverMessages();
  transport.dropLink();
  const nextPhone = await connectPhone();

  finishStart(true);
  await deliverMessages();

  expect(nextPhone.record.microphoneStatuses).toEqual([]);
});
