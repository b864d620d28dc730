import type { ByteStream } from '@/types/radios';
import { createEmitter } from '@/utils/createEmitter';

export type StreamPair = {
  headUnit: ByteStream;
  phone: ByteStream;
  /** Fails the link: both ends receiveInput `onClose`. */
  drop(): void;
};

/** One end. Input is delivered in a later microtask, and held until the first subscription. */
function createStreamEnd(remoteAddress: string, sendToPeer: (input: Uint8Array | 'close') => void) {
  const data = createEmitter<Uint8Array>();
  const closure = createEmitter();
  const inputs: (Uint8Array | 'close')[] = [];
  let hasSubscriber = false;
  let isOpen = true;

  function deliverInputs() {
    while (isOpen && hasSubscriber) {
      const input = inputs.shift();
      if (!input) return;
      if (input !== 'close') data.emit(input);
      else {
        isOpen = false;
        closure.emit();
      }
    }
  }

  function releaseInputs() {
    hasSubscriber = true;
    void Promise.resolve().then(deliverInputs);
  }

  const stream: ByteStream = {
    remoteAddress,
    write(bytes) {
      if (isOpen) sendToPeer(bytes.slice());
    },
    close() {
      if (isOpen) sendToPeer('close');
      isOpen = false;
    },
    onData(listener) {
      releaseInputs();
      return data.subscribe(listener);
    },
    onClose(listener) {
      releaseInputs();
      return closure.subscribe(listener);
    },
  };

  function receiveInput(input: Uint8Array | 'close') {
    inputs.push(input);
    void Promise.resolve().then(deliverInputs);
  }

  return { stream, receiveInput };
}

/** `onEnd` is called once, when either end closes or the link is dropped. */
export function createStreamPair(phoneAddress: string, onEnd?: () => void): StreamPair {
  let hasEnded = false;

  function forwardInput(target: 'headUnit' | 'phone', input: Uint8Array | 'close') {
    ends[target].receiveInput(input);
    if (input !== 'close' || hasEnded) return;
    hasEnded = true;
    onEnd?.();
  }

  const ends: Record<'headUnit' | 'phone', ReturnType<typeof createStreamEnd>> = {
    headUnit: createStreamEnd(phoneAddress, (input) => forwardInput('phone', input)),
    phone: createStreamEnd('head unit', (input) => forwardInput('headUnit', input)),
  };

  return {
    headUnit: ends.headUnit.stream,
    phone: ends.phone.stream,
    drop() {
      forwardInput('headUnit', 'close');
      forwardInput('phone', 'close');
    },
  };
}
