/** The app's mark, a ticked phone with a hard shadow, for screens, reports and icons alike. */
export const MARK = {
  viewBox: '0 0 48 48',
  shadow: { x: 13, y: 8, width: 26, height: 37, rx: 4 },
  phone: { x: 9, y: 4, width: 26, height: 37, rx: 4 },
  tick: { d: 'M14.5 22.5l5.2 5.4L29.6 16', strokeWidth: 4.2 },
} as const;
