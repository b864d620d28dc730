import type { StoreApi } from 'zustand/vanilla';

import { createDiagnosticsStore, selectHasSession } from '@/store/connectionStore';
import type { Clock } from '@/types/clock';
import type { ConnectionDiagnostics, ConnectionState, StageDuration } from '@/types/connection';
import type { PeerLink } from '@/types/peerLink';
import { createScope, type Scope } from '@/utils/createScope';

const SAMPLE_INTERVAL_MS = 2000;

type Dependencies = { peerLink: PeerLink; clock: Clock; store: StoreApi<ConnectionState> };

export function createDiagnostics({
  peerLink,
  clock,
  store,
}: Dependencies): StoreApi<ConnectionDiagnostics> {
  const diagnostics = createDiagnosticsStore(peerLink.getLinkStatus());
  let stageDurations: StageDuration[] = [];
  let stageStartMs = 0;
  let samplingScope: Scope | undefined;

  function recordStageChange({ stage }: ConnectionState, previousState: ConnectionState) {
    const nowMs = clock.getMonotonicMs();
    if (stage === 'group' || !previousState.stage) stageDurations = [];
    else stageDurations.push({ stage: previousState.stage, durationMs: nowMs - stageStartMs });
    stageStartMs = nowMs;
    if (stage) diagnostics.setState({ lastStage: stage });
  }

  async function sampleStatistics(scope: Scope) {
    let previousSample = { timeMs: clock.getMonotonicMs(), frameCount: 0 };
    for (;;) {
      await scope.waitMs(SAMPLE_INTERVAL_MS);
      const statistics = await scope.waitFor(peerLink.getStatistics());
      if (!statistics) continue;
      const sample = { timeMs: clock.getMonotonicMs(), frameCount: statistics.renderedFrameCount };
      const frameCount = sample.frameCount - previousSample.frameCount;
      const framesPerSecond = (frameCount * 1000) / (sample.timeMs - previousSample.timeMs);
      previousSample = sample;
      // No video is rendered while Connection check is in front, so keep the last non-zero rate.
      if (frameCount > 0) diagnostics.setState({ framesPerSecond });
      diagnostics.setState({ roundTripMs: statistics.roundTripMs });
    }
  }

  function recordSessionStart() {
    diagnostics.setState({ stageDurations, framesPerSecond: null, roundTripMs: null });
    samplingScope = createScope(clock);
    // Sampling ends by rejecting when its scope closes.
    sampleStatistics(samplingScope).catch(() => undefined);
  }

  peerLink.onLinkStatusChange((status) => diagnostics.setState(status));
  store.subscribe((state, previousState) => {
    if (state.stage !== previousState.stage) recordStageChange(state, previousState);
    if (state.status === 'error') diagnostics.setState({ lastErrorCode: state.errorCode });
    if (selectHasSession(state) === selectHasSession(previousState)) return;
    if (selectHasSession(state)) recordSessionStart();
    else samplingScope?.close();
  });

  return diagnostics;
}
