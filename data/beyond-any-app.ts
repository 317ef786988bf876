import type { Platform } from '@/lib/model/hardware';

const ASK_A_NETWORK =
  'Dial *#06# for the IMEI, and ask a network if it is reported lost or stolen.';

/** What no scan covers, and where to look on each kind of phone. */
export const BEYOND_ANY_APP: ({ title: string } & Record<Platform, string>)[] = [
  {
    title: 'Battery wear',
    android:
      'The Battery score is not its health. Look in Settings › Battery, or in the maker’s support app. Not every phone shows it.',
    ios: 'The Battery score is not its health. Look in Settings › Battery › Battery Health. Under 80% is worn.',
  },
  {
    title: 'Activation lock',
    android:
      'Watch the seller remove the Google and maker’s accounts in Settings, then reset the phone.',
    ios: 'Watch the seller sign out under their name in Settings, then erase the phone.',
  },
  { title: 'Blacklisting', android: ASK_A_NETWORK, ios: ASK_A_NETWORK },
  {
    title: 'Carrier lock',
    android: 'Put in your own SIM and make a call.',
    ios: 'Settings › General › About should say “No SIM restrictions”.',
  },
  {
    title: 'Swapped parts',
    android: 'Ask for repair receipts, and look for glue or gaps round the screen and back.',
    ios: 'Look in Settings › General › About for a parts and service history, and ask for receipts.',
  },
];
