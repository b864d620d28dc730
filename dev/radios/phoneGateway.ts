import { createLineDecoder } from '@/services/wireless/handsFree';
import type { ByteStream } from '@/types/radios';

const RESPONSES: Record<string, string> = {
  'AT+BRSF=0': '+BRSF: 3943',
  'AT+CIND=?': '+CIND: ("call",(0,1)),("callsetup",(0-3)),("service",(0-1)),("signal",(0-5))',
  'AT+CIND?': '+CIND: 0,0,1,4',
};
const FINAL_SETUP_COMMAND = 'AT+CMER=3,0,0,1';

type GatewayHandlers = { onCommand(command: string): void; onProfileConnected(): void };

/** The phone's side of the hands-free service-level connection. */
export function runAudioGateway(stream: ByteStream, handlers: GatewayHandlers) {
  const decodeLines = createLineDecoder();
  const sendLine = (line: string) => stream.write(new TextEncoder().encode(`\r\n${line}\r\n`));

  stream.onData((bytes) => {
    for (const command of decodeLines(bytes)) {
      handlers.onCommand(command);
      const response = RESPONSES[command];
      if (response) sendLine(response);
      sendLine(response || command === FINAL_SETUP_COMMAND ? 'OK' : 'ERROR');
      if (command === FINAL_SETUP_COMMAND) handlers.onProfileConnected();
    }
  });
}
