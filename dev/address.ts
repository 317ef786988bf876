import { type PhoneName, PHONES } from './phones';

const query = new URLSearchParams(window.location.search);
const isPhoneName = (name: string): name is PhoneName => Object.hasOwn(PHONES, name);
const positive = (name: string) => Math.max(0, Number(query.get(name)) || 0);

const askedPhone = query.get('phone') ?? 'android-midrange';

/** The preview's settings, from the page's address. */
export const address = {
  phone: isPhoneName(askedPhone) ? askedPhone : null,
  fontScale: positive('fontScale') || 1,
  safeArea: { top: positive('safeTop'), bottom: positive('safeBottom') },
  historySize: positive('history'),
  probeDelayMs: positive('probeDelay'),
  hungProbe: query.get('hungProbe'),
};

export function switchPhone(name: string) {
  query.set('phone', name);
  window.location.search = query.toString();
}
