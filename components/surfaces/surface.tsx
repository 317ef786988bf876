import type { ComponentType } from 'react';

import type { IconName } from '@/constants/icons';
import type { Scene, Scenes } from '@/lib/trials/scene';

import { Dial } from './dial';
import { Edges } from './edges';
import { Fills } from './fills';
import { Gauge } from './gauge';
import { Handset } from './handset';
import { Lenses } from './lenses';
import { Level } from './level';
import { Link } from './link';
import { Meter } from './meter';
import { Radar } from './radar';
import { Sound } from './sound';
import type { SurfaceProps } from './surface-props';
import { TouchPad } from './touch-pad';
import { Traces } from './traces';
import { Viewfinder } from './viewfinder';

const SURFACES: { [Name in keyof Scenes]: ComponentType<SurfaceProps<Name>> } = {
  dial: Dial,
  edges: Edges,
  fills: Fills,
  gauge: Gauge,
  handset: Handset,
  lenses: Lenses,
  level: Level,
  link: Link,
  meter: Meter,
  radar: Radar,
  sound: Sound,
  touchPad: TouchPad,
  traces: Traces,
  viewfinder: Viewfinder,
};

export function Surface({ scene, icon }: { scene: Scene; icon: IconName }) {
  const Drawing = SURFACES[scene.surface] as ComponentType<Scene & { icon: IconName }>;
  return <Drawing {...scene} icon={icon} />;
}
