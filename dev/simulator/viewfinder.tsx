import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useStore } from 'zustand';

import type { WorldStore } from './world';

const ZOOM = { main: 1, front: 1, ultraWide: 0.55, telephoto: 2.6 };
const EVERYTHING = { x: -500, y: -500, width: 1000, height: 1000 };

/** A drawn scene stands in for the camera's picture. */
export function DrawnViewfinder({ world }: { world: WorldStore }) {
  const camera = useStore(world, (state) => state.camera);
  const dusty = useStore(world, (state) => state.troubles.dust);
  if (!camera) return null;

  return (
    <Svg width="100%" height="100%" viewBox="-135 -180 270 360">
      <G transform={`scale(${ZOOM[camera.lens]})`}>
        {camera.lens === 'front' ? <Face /> : <Coast />}
      </G>
      {dusty && <Dust />}
      {camera.lit && <Circle r={125} fill="#FFFBE6" opacity={0.55} />}
    </Svg>
  );
}

/** In the part of the frame that a square picture would crop away. */
const Dust = () => (
  <G fill="#27324A" opacity={0.45}>
    <Circle cx={-112} cy={-158} r={9} />
    <Circle cx={-92} cy={-166} r={4} />
  </G>
);

const Coast = () => (
  <>
    <Rect {...EVERYTHING} fill="#A8DCFF" />
    <Circle cx={92} cy={-78} r={26} fill="#FFD65C" />
    <Path d="M-132-62a17 17 0 0 1 20-22a23 23 0 0 1 43 2a12 12 0 0 1 7 20z" fill="#FFFFFF" />
    <Path d="M150-150a17 17 0 0 1 20-22a23 23 0 0 1 43 2a12 12 0 0 1 7 20z" fill="#FFFFFF" />
    <Path d="M-500 34l240-110l70 66l56-34l92 78zM120 34l110-74l270 74z" fill="#7FA8D6" />
    <Rect x={-500} y={32} width={1000} height={468} fill="#2E7FD1" />
    <Path
      d="M70 56h34M104 76h40M-140 58h36M190 70h44M-240 80h40"
      stroke="#A8DCFF"
      strokeWidth={3}
    />
    <Path d="M-420 500Q-170 60-30 52h60Q160 70 420 500z" fill="#4FAE6B" />
    <Path d="M-6 54h12Q10 110 90 500H-60Q-24 110-6 54z" fill="#F1DDB0" />
    <Path d="M-19 56l7-84h24l7 84z" fill="#FFFFFF" />
    <Path d="M-17.5 38l1.5-18h32l1.5 18zM-14.5 2l1.3-16h26.4l1.3 16z" fill="#E5483D" />
    <Rect x={-9} y={-44} width={18} height={14} fill="#FFD65C" />
    <Path d="M-16-27v-4h32v4zM-14-43l14-13l14 13zM-4 56V44h8v12z" fill="#27324A" />
  </>
);

const Face = () => (
  <>
    <Rect {...EVERYTHING} fill="#F3E3C8" />
    <Rect
      x={-140}
      y={-120}
      width={64}
      height={96}
      fill="#A8DCFF"
      stroke="#FFFFFF"
      strokeWidth={6}
    />
    <Ellipse cy={160} rx={112} ry={84} fill="#2E7FD1" />
    <Rect x={-18} y={40} width={36} height={52} rx={16} fill="#B97A50" />
    <Circle cy={-30} r={64} fill="#27324A" />
    <Ellipse cy={-4} rx={52} ry={62} fill="#CE9165" />
    <Path d="M-54-22Q-10-30 16-56Q30-30 54-22Q50-76 0-76T-54-22z" fill="#27324A" />
    <G stroke="#27324A" strokeWidth={6} strokeLinecap="round" fill="none">
      <Path d="M-20-6v6M20-6v6M-17 26q17 15 34 0" />
    </G>
  </>
);
