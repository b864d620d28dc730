import { act, screen } from '@testing-library/react-native';

import { encodeMessage } from '@/services/pairing/messageCodec';
import { SETUP_PORT } from '@/services/pairing/setupProtocol';
import { createWirelessPeerLink } from '@/services/wireless/createWirelessPeerLink';

import { createMemoryTransport, type MemoryTransport } from '../dev/fakes/memoryTransport';
import { createSimulatedPhone, type SimulatedPhone } from '../dev/radios/simulatedPhone';
import { createSimulatedRadios, type SimulatedRadios } from '../dev/radios/simulatedRadios';
import type { DeviceSetup } from '../dev/scenarios/scenario';

import { renderApp } from './renderApp';

type Hardware = { radios: SimulatedRadios; transport: MemoryTransport; phone: SimulatedPhone };

/** Renders the app on the real `PeerLink`, over simulated radios and a simulated phone. */
export async function renderWirelessApp(
  setup: DeviceSetup = {},
  prepareHardware?: (hardware: Hardware) => void,
) {
  let hardware!: Hardware;
  const app = await renderApp({
    ...setup,
    prepare(device) {
      const radios = createSimulatedRadios(device);
      const transport = createMemoryTransport(device);
      const phone = createSimulatedPhone({ clock: device.clock, radios, transport });
      hardware = { radios, transport, phone };
      if (!setup.isFirstRun) phone.bond();
      prepareHardware?.(hardware);
      device.createPeerLink = (stores) =>
        createWirelessPeerLink({ ...device, ...stores, radios, transport });
      return setup.prepare?.(device);
    },
  });

  /** Runs an action of the phone or of Android, and lets the app react. */
  async function simulateEvent(runAction: () => unknown) {
    act(() => void runAction());
    await app.advanceBy(0);
  }

  /** Does what the companion does once the user has typed the code that the screen shows. */
  function sendPairRequest() {
    const { name: phoneName, peerMac, ipAddress } = hardware.phone.identity;
    const code = screen.getByTestId('pairing-code').props.children.replace(' ', '');
    return simulateEvent(() => {
      hardware.radios.wifiDirect.addClient(peerMac);
      hardware.radios.tcp
        .dial(ipAddress, SETUP_PORT)
        ?.write(encodeMessage({ type: 'pairRequest', code, phoneName, bssid: null }));
    });
  }

  return { ...app, ...hardware, simulateEvent, sendPairRequest };
}
