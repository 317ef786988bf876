import type { Fill } from '@/lib/trials/display/scenes';

import type { CheckDef } from './check-def';

const plainFill = (name: string, colour: string): Fill => ({ name, colours: [colour, colour] });

export const DISPLAY_CHECKS: CheckDef[] = [
  {
    id: 'display.colours',
    category: 'display',
    title: 'Colours and dead pixels',
    icon: 'palette',
    instructions:
      'The screen fills with five colours, one for each tap. Look for dots, lines or patches that don’t match.',
    advice: 'Wipe the screen and look again. Dots or lines that stay need a new screen.',
    kind: 'manual',
    weight: 3,
    requires: [],
    trial: {
      name: 'fills',
      startLabel: 'Show the colours',
      question: 'Was every colour clean?',
      fills: [
        plainFill('Red', '#FF0000'),
        plainFill('Green', '#00FF00'),
        plainFill('Blue', '#0000FF'),
        plainFill('White', '#FFFFFF'),
        plainFill('Black', '#000000'),
      ],
    },
  },
  {
    id: 'display.edges',
    category: 'display',
    title: 'Touch at the edges',
    icon: 'gesture-swipe',
    instructions: 'Trace the border, then sweep the middle. Each cell should turn blue.',
    advice: 'Take off the case and screen protector, then try again. Dead areas need a new screen.',
    kind: 'auto',
    weight: 3,
    requires: [],
    trial: { name: 'edges' },
  },
  {
    id: 'display.multitouch',
    category: 'display',
    title: 'Multi-touch',
    icon: 'gesture-two-double-tap',
    instructions: 'Put two fingers on the pad at the same time. A ring should appear under each.',
    advice: 'Dry the screen and unplug any charger, then try again.',
    kind: 'auto',
    weight: 2,
    requires: ['multitouch'],
    trial: { name: 'fingers' },
  },
  {
    id: 'display.brightness',
    category: 'display',
    title: 'Brightness',
    icon: 'brightness-6',
    instructions:
      'Watch the screen go from dim to bright. It should brighten steadily, with no flicker.',
    advice: 'Turn off battery saver and let the phone cool, then try again.',
    kind: 'hybrid',
    weight: 2,
    requires: [],
    trial: { name: 'brightness' },
  },
  {
    id: 'display.uniformity',
    category: 'display',
    title: 'Screen uniformity',
    icon: 'gradient-vertical',
    instructions:
      'The screen shows three greys and a fade, one for each tap. Look for tints, bands or ghosts of old images.',
    advice: 'Turn off night colours and look again. Ghost images that stay are burn-in.',
    kind: 'manual',
    weight: 2,
    requires: [],
    trial: {
      name: 'fills',
      startLabel: 'Show the greys',
      question: 'Was every screen even?',
      fills: [
        plainFill('Light grey', '#C8C8C8'),
        plainFill('Mid grey', '#808080'),
        // Tints and bands show most on a dim screen.
        { ...plainFill('Dark grey', '#303030'), brightness: 0.3 },
        { name: 'Fade', colours: ['#FFFFFF', '#000000'] },
      ],
    },
  },
];
