import type { ProjectionSurfaceProps } from '@/types/transport';

import { NativeProjectionView } from '../../../modules/projection';

export function ProjectionSurface({ style }: ProjectionSurfaceProps) {
  return <NativeProjectionView style={style} />;
}
