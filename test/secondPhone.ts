export const SECOND_PHONE = {
  name: 'Galaxy S25',
  peerMac: '3a:66:77:88:99:aa',
  bluetoothAddress: 'A4:66:77:88:99:AA',
  ipAddress: '192.168.49.57',
};
