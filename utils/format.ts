const BYTES_PER_GB = 1e9;

/** Decimal gigabytes, as phone makers and the system's settings count them. */
export const toGigabytes = (bytes: number) => bytes / BYTES_PER_GB;

/** With a true minus sign, and never "−0". */
export function formatNumber(value: number, decimals = 0): string {
  const digits = Math.abs(value).toFixed(decimals);
  return value < 0 && Number(digits) !== 0 ? `−${digits}` : digits;
}

export const countOf = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "a, b and c". Hermes has no Intl.ListFormat. */
export const joinList = (items: string[]) =>
  [items.slice(0, -1).join(', '), ...items.slice(-1)].filter(Boolean).join(' and ');

export const capitalise = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** Drops a first capital, but not from a name such as "Bluetooth", "Wi-Fi" or "NFC". */
export const midSentence = (text: string) =>
  text.replace(/^(?!Android|Bluetooth|Wi-Fi|\w+ ID)[A-Z](?![A-Z])/, (first) => first.toLowerCase());

const date = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'short', year: 'numeric' });
const time = new Intl.DateTimeFormat('en-GB', { hour: '2-digit', minute: '2-digit' });

/** "5 Jan 2027" */
export const formatDate = (at: number) => date.format(at);
/** "5 Jan 2027, 14:32" */
export const formatDateTime = (at: number) => `${formatDate(at)}, ${time.format(at)}`;
