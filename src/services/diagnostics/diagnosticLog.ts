import dayjs from 'dayjs';

import type { Clock } from '@/types/clock';
import type { ConnectionDiagnostics, ConnectionService, ConnectionState } from '@/types/connection';
import type { ProjectionControls } from '@/types/projection';
import type { BuildInfo, FileService, HealthService } from '@/types/system';

export const MAX_LOG_LINE_COUNT = 500;

type Dependencies = {
  buildInfo: Pick<BuildInfo, 'version' | 'apiLevel'>;
  clock: Clock;
  connection: ConnectionService;
  files: FileService;
  health: HealthService;
  peerLink: Pick<ProjectionControls, 'onWarning'>;
};

// Each line is built from fixed text, enums, booleans and measurements. No name, address, position
// or secret can enter it, so the log needs no redaction.
function formatConnectionState({ status, stage, errorCode }: ConnectionState) {
  return `status=${status} stage=${stage} error=${errorCode}`;
}

function formatLinkStatus({
  isWifiOn,
  isBluetoothOn,
  bondedPhoneIds,
  group,
}: ConnectionDiagnostics) {
  const radios = `wifi=${isWifiOn} bluetooth=${isBluetoothOn} bondCount=${bondedPhoneIds.length}`;
  if (!group) return `${radios} group=none`;
  return `${radios} band=${group.band} frequencyMhz=${group.frequencyMhz} bssidSource=${group.bssidSource}`;
}

function formatMeasurements({
  stageDurations,
  framesPerSecond,
  roundTripMs,
}: ConnectionDiagnostics) {
  const durations = stageDurations.map(
    ({ stage, durationMs }) => `${stage}Ms=${Math.round(durationMs)}`,
  );
  return [...durations, `framesPerSecond=${framesPerSecond}`, `roundTripMs=${roundTripMs}`].join(
    ' ',
  );
}

/** Keeps the latest connection events in memory. They leave the device only through `shareLog`. */
export function createDiagnosticLog(dependencies: Dependencies) {
  const { buildInfo, clock, connection, files, health, peerLink } = dependencies;
  const lines: string[] = [];
  const lastTextByTopic = new Map<string, string>();

  function recordChange(topic: string, text: string) {
    if (lastTextByTopic.get(topic) === text) return;
    lastTextByTopic.set(topic, text);
    lines.push(`${dayjs(clock.getEpochMs()).toISOString()} ${topic} ${text}`);
    if (lines.length > MAX_LOG_LINE_COUNT) lines.shift();
  }

  connection.store.subscribe((state) => recordChange('connection', formatConnectionState(state)));
  connection.diagnostics.subscribe((state) => recordChange('link', formatLinkStatus(state)));
  peerLink.onWarning((warning) => recordChange('protocol', warning));
  health.onHealthChange(({ thermalStatus, isCharging }) =>
    recordChange('health', `thermalStatus=${thermalStatus} isCharging=${isCharging}`),
  );

  return {
    shareLog() {
      const diagnostics = connection.diagnostics.getState();
      const header = [
        `Binnacle version=${buildInfo.version} apiLevel=${buildInfo.apiLevel}`,
        `current ${formatLinkStatus(diagnostics)}`,
        `lastConnection ${formatMeasurements(diagnostics)}`,
      ];
      return files.shareTextFile('binnacle-log.txt', [...header, ...lines, ''].join('\n'));
    },
  };
}
