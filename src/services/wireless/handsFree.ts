import type { ByteStream } from '@/types/radios';
import type { Scope } from '@/utils/createScope';

/** The service-level connection of a hands-free unit with no features, so no call audio. */
const SETUP_COMMANDS = ['AT+BRSF=0', 'AT+CIND=?', 'AT+CIND?', 'AT+CMER=3,0,0,1'];
const KEEPALIVE_COMMAND = 'AT+CIND?';
const KEEPALIVE_INTERVAL_MS = 2000;
const FINAL_RESULT_PATTERN = /^(OK|ERROR|\+CME ERROR:.*)$/;
/** Only final results matter, and those are short, so the rest of a line is discarded. */
const MAX_LINE_LENGTH = 64;
const CARRIAGE_RETURN = 0x0d;
const LINE_FEED = 0x0a;

/** Returns a function that takes the next bytes and returns the non-empty lines they complete. */
export function createLineDecoder(): (bytes: Uint8Array) => string[] {
  let partialLine = '';
  return (bytes) => {
    const lines: string[] = [];
    for (const byte of bytes) {
      if (byte === CARRIAGE_RETURN || byte === LINE_FEED) {
        if (partialLine) lines.push(partialLine);
        partialLine = '';
      } else if (partialLine.length < MAX_LINE_LENGTH) {
        partialLine += String.fromCharCode(byte);
      }
    }
    return lines;
  };
}

/** Brings the hands-free profile to the connected state and keeps it there while `scope` is open. */
export function runHandsFreeExchange(stream: ByteStream, scope: Scope) {
  const decodeLines = createLineDecoder();
  const pendingCommands = [...SETUP_COMMANDS];
  let isAwaitingResult = false;

  function sendCommand(command: string) {
    isAwaitingResult = true;
    stream.write(new TextEncoder().encode(`${command}\r`));
  }

  function sendNextCommand() {
    const command = pendingCommands.shift();
    if (command) sendCommand(command);
    else scope.startTimeout(KEEPALIVE_INTERVAL_MS, () => sendCommand(KEEPALIVE_COMMAND));
  }

  function handleLine(line: string) {
    if (!isAwaitingResult || !FINAL_RESULT_PATTERN.test(line.trim())) return;
    isAwaitingResult = false;
    sendNextCommand();
  }

  sendNextCommand();
  scope.addCleanup(stream.onData((bytes) => decodeLines(bytes).forEach(handleLine)));
}
