import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';
import { computeVideoLayout, mapToContentFraction } from '@/services/projection/videoLayout';
import type { Size, TouchChange, VideoGeometry } from '@/types/projection';

type Props = { geometry: VideoGeometry };

/** Shows the phone's video without its margins, and forwards touches to the phone. */
export function ProjectionVideo({ geometry }: Props) {
  const { device, peerLink, touchLock } = useServices();
  const { t } = useTranslator();
  const [viewSize, setViewSize] = useState<Size | null>(null);
  const activeTouchesRef = useRef(new Map<number, TouchChange>());
  const layout = viewSize && computeVideoLayout(geometry, viewSize);

  // A finger that is down when the screen closes would otherwise stay down on the phone.
  useEffect(() => {
    const activeTouches = activeTouchesRef.current;
    return () => activeTouches.forEach((touch) => peerLink.sendTouch({ ...touch, phase: 'up' }));
  }, [peerLink]);

  function forwardTouches(phase: TouchChange['phase'], event: GestureResponderEvent) {
    if (!layout) return;
    for (const { identifier, locationX, locationY } of event.nativeEvent.changedTouches) {
      const point = mapToContentFraction(layout, { x: locationX, y: locationY });
      const touch = { ...point, phase, pointerId: Number(identifier) };
      if (phase === 'up') activeTouchesRef.current.delete(touch.pointerId);
      else activeTouchesRef.current.set(touch.pointerId, touch);
      peerLink.sendTouch(touch);
    }
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      {layout && (
        <View style={[styles.viewport, layout.viewport]}>
          <device.ProjectionSurface style={[styles.surface, layout.surface]} />
        </View>
      )}
      {/* It has no children, so every touch location is relative to this view. */}
      <View
        role="img"
        aria-label={t('projection.video')}
        testID="projection-video"
        style={StyleSheet.absoluteFill}
        onLayout={(event) => setViewSize(event.nativeEvent.layout)}
        onStartShouldSetResponder={() => !touchLock.store.getState().isLocked}
        onResponderTerminationRequest={() => false}
        onResponderStart={(event) => forwardTouches('down', event)}
        onResponderMove={(event) => forwardTouches('move', event)}
        onResponderEnd={(event) => forwardTouches('up', event)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', overflow: 'hidden' },
  surface: { position: 'absolute' },
});
