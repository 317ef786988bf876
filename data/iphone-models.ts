/**
 * What varies between the iPhones that run iOS 16.4 or later. The facts come from DeviceKit
 * (MIT licence), https://github.com/devicekit/DeviceKit, at commit fab82bd.
 */

export type ExtraLens = 'ultraWide' | 'telephoto';

export interface IphoneModel {
  name: string;
  identifiers: string[];
  biometric: 'touchId' | 'faceId';
  /** Physical rear lenses beside the main one. A 2x crop is not a lens. */
  lenses: ExtraLens[];
}

const model = (
  name: string,
  identifiers: string[],
  biometric: IphoneModel['biometric'],
  ...lenses: ExtraLens[]
): IphoneModel => ({ name, identifiers, biometric, lenses });

const SETTLED = [
  model('iPhone 8', ['iPhone10,1', 'iPhone10,4'], 'touchId'),
  model('iPhone 8 Plus', ['iPhone10,2', 'iPhone10,5'], 'touchId', 'telephoto'),
  model('iPhone X', ['iPhone10,3', 'iPhone10,6'], 'faceId', 'telephoto'),
  model('iPhone XS', ['iPhone11,2'], 'faceId', 'telephoto'),
  model('iPhone XS Max', ['iPhone11,4', 'iPhone11,6'], 'faceId', 'telephoto'),
  model('iPhone XR', ['iPhone11,8'], 'faceId'),
  model('iPhone 11', ['iPhone12,1'], 'faceId', 'ultraWide'),
  model('iPhone 11 Pro', ['iPhone12,3'], 'faceId', 'ultraWide', 'telephoto'),
  model('iPhone 11 Pro Max', ['iPhone12,5'], 'faceId', 'ultraWide', 'telephoto'),
  model('iPhone SE (2nd generation)', ['iPhone12,8'], 'touchId'),
  model('iPhone 12 mini', ['iPhone13,1'], 'faceId', 'ultraWide'),
  model('iPhone 12', ['iPhone13,2'], 'faceId', 'ultraWide'),
  model('iPhone 12 Pro', ['iPhone13,3'], 'faceId', 'ultraWide', 'telephoto'),
  model('iPhone 12 Pro Max', ['iPhone13,4'], 'faceId', 'ultraWide', 'telephoto'),
  model('iPhone 13 Pro', ['iPhone14,2'], 'faceId', 'ultraWide', 'telephoto'),
  model('iPhone 13 Pro Max', ['iPhone14,3'], 'faceId', 'ultraWide', 'telephoto'),
  model('iPhone 13 mini', ['iPhone14,4'], 'faceId', 'ultraWide'),
  model('iPhone 13', ['iPhone14,5'], 'faceId', 'ultraWide'),
  model('iPhone SE (3rd generation)', ['iPhone14,6'], 'touchId'),
  model('iPhone 14', ['iPhone14,7'], 'faceId', 'ultraWide'),
  model('iPhone 14 Plus', ['iPhone14,8'], 'faceId', 'ultraWide'),
  model('iPhone 14 Pro', ['iPhone15,2'], 'faceId', 'ultraWide', 'telephoto'),
  model('iPhone 14 Pro Max', ['iPhone15,3'], 'faceId', 'ultraWide', 'telephoto'),
  model('iPhone 15', ['iPhone15,4'], 'faceId', 'ultraWide'),
  model('iPhone 15 Plus', ['iPhone15,5'], 'faceId', 'ultraWide'),
  model('iPhone 15 Pro', ['iPhone16,1'], 'faceId', 'ultraWide', 'telephoto'),
  model('iPhone 15 Pro Max', ['iPhone16,2'], 'faceId', 'ultraWide', 'telephoto'),
  model('iPhone 16 Pro', ['iPhone17,1'], 'faceId', 'ultraWide', 'telephoto'),
  model('iPhone 16 Pro Max', ['iPhone17,2'], 'faceId', 'ultraWide', 'telephoto'),
  model('iPhone 16', ['iPhone17,3'], 'faceId', 'ultraWide'),
  model('iPhone 16 Plus', ['iPhone17,4'], 'faceId', 'ultraWide'),
  model('iPhone 16e', ['iPhone17,5'], 'faceId'),
  model('iPhone 17 Pro', ['iPhone18,1'], 'faceId', 'ultraWide', 'telephoto'),
  model('iPhone 17 Pro Max', ['iPhone18,2'], 'faceId', 'ultraWide', 'telephoto'),
  model('iPhone 17', ['iPhone18,3'], 'faceId', 'ultraWide'),
  model('iPhone Air', ['iPhone18,4'], 'faceId'),
  model('iPhone 17e', ['iPhone18,5'], 'faceId'),
];

/** DeviceKit has revised these rows since it added them, so a warning based on one is softer. */
const PROVISIONAL = [
  model('iPhone 18 Pro', ['iPhone19,2'], 'faceId', 'ultraWide', 'telephoto'),
  model('iPhone 18 Pro Max', ['iPhone19,3', 'iPhone19,7'], 'faceId', 'ultraWide', 'telephoto'),
  model('iPhone Duo', ['iPhone19,4'], 'touchId', 'ultraWide'),
];

export const IPHONE_MODELS = [...SETTLED, ...PROVISIONAL];

export const findIphone = (identifier: string) =>
  IPHONE_MODELS.find(({ identifiers }) => identifiers.includes(identifier));

export const isSettled = (iphone: IphoneModel) => SETTLED.includes(iphone);
