import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { TEXT_FONT_FAMILY } from '@/theme/metrics';
import type { ProjectionSurfaceProps } from '@/types/transport';

import type { FakePeerLink } from '../fakePeerLink';

const FRAME_INTERVAL_MS = 66;
const SCROLL_PER_FRAME = 3;
const BLOCK_SIZE = 240;
const VISIBLE_TOUCH_COUNT = 12;

const DAY_COLORS = { street: '#FFFFFF', block: '#E4E7EB', park: '#C5E5C9' };
const NIGHT_COLORS = { street: '#3A4656', block: '#1F2733', park: '#1D3A30' };

type Props = ProjectionSurfaceProps & { peerLink: FakePeerLink };

function MapScene({ peerLink, style }: Props) {
  const [scene, setScene] = useState({ frameIndex: 0, ...peerLink.record });
  useEffect(() => {
    const showNextFrame = () =>
      setScene(({ frameIndex }) => ({ frameIndex: frameIndex + 1, ...peerLink.record }));
    const intervalId = setInterval(showNextFrame, FRAME_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [peerLink]);

  const geometry = peerLink.getProjectionState().videoGeometry;
  if (!geometry) return null;
  const { frame, content } = geometry;
  const colors = scene.isNight ? NIGHT_COLORS : DAY_COLORS;
  const scrollY = (scene.frameIndex * SCROLL_PER_FRAME) % (BLOCK_SIZE * 3);
  const vehicle = { x: content.width * 0.6, y: content.height * 0.72 };
  const blocks = Array.from({ length: 10 * 8 }, (_, index) => ({
    column: (index % 10) - 5,
    row: Math.floor(index / 10) - 3,
  }));

  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${frame.width} ${frame.height}`}>
        <Rect width={frame.width} height={frame.height} fill={colors.street} />
        <G
          transform={`translate(${(frame.width - content.width) / 2} ${(frame.height - content.height) / 2})`}
        >
          {blocks.map(({ column, row }) => (
            <Rect
              key={`${column},${row}`}
              x={vehicle.x + column * BLOCK_SIZE + 18}
              y={row * BLOCK_SIZE + scrollY}
              width={BLOCK_SIZE - 36}
              height={BLOCK_SIZE - 24}
              rx={18}
              fill={(row + column) % 3 === 0 ? colors.park : colors.block}
            />
          ))}
          <Path d={`M${vehicle.x} ${vehicle.y}V-200`} stroke="#2E86F0" strokeWidth={22} />
          <Circle
            cx={vehicle.x}
            cy={vehicle.y}
            r={40}
            fill="#FFFFFF"
            stroke="#2E86F0"
            strokeWidth={4}
          />
          <Path d={`M${vehicle.x} ${vehicle.y - 26}l20 44l-20 -10l-20 10z`} fill="#2E86F0" />
          <Rect x={24} y={24} width={360} height={110} rx={28} fill="#14653A" />
          <Text
            x={52}
            y={72}
            fill="#FFFFFF"
            fontFamily={TEXT_FONT_FAMILY}
            fontSize={32}
            fontWeight="800"
          >
            Simulated phone
          </Text>
          <Text
            x={52}
            y={108}
            fill="#FFFFFF"
            fontFamily={TEXT_FONT_FAMILY}
            fontSize={24}
            fontWeight="500"
          >
            {`${scene.touches.length} touches, ${scene.keys.length} key events`}
          </Text>
          {scene.touches.slice(-VISIBLE_TOUCH_COUNT).map(({ x, y }, index) => (
            <Circle
              key={index}
              cx={x * content.width}
              cy={y * content.height}
              r={22}
              fill="#F57C00"
              opacity={0.35}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}

/** Returns a stand-in for the video surface: a scrolling map with the touches that the link got. */
export function createFakeProjectionSurface(getPeerLink: () => FakePeerLink) {
  return function FakeProjectionSurface(props: ProjectionSurfaceProps) {
    return <MapScene {...props} peerLink={getPeerLink()} />;
  };
}
