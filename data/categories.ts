import type { IconName } from '@/constants/icons';
import type { Category } from '@/lib/model/check';

export const CATEGORIES: Record<Category, { title: string; shortTitle: string; icon: IconName }> = {
  display: { title: 'Display and touch', shortTitle: 'Display', icon: 'cellphone-screenshot' },
  audio: { title: 'Audio', shortTitle: 'Audio', icon: 'volume-high' },
  camera: { title: 'Camera', shortTitle: 'Camera', icon: 'camera' },
  battery_system: { title: 'Battery and system', shortTitle: 'Battery', icon: 'battery-high' },
  connectivity: { title: 'Connectivity', shortTitle: 'Connectivity', icon: 'wifi' },
  sensors: { title: 'Sensors', shortTitle: 'Sensors', icon: 'compass' },
  controls: { title: 'Controls and security', shortTitle: 'Controls', icon: 'fingerprint' },
};

export const CATEGORY_IDS = Object.keys(CATEGORIES) as Category[];
