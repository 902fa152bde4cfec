import { brand } from './tokens';

/** The same tint for the same name, wherever it shows. */
export const pastelFor = (name: string): string | undefined => {
  const sum = [...name].reduce((total, char) => total + char.charCodeAt(0), 0);
  return brand.pastels[sum % brand.pastels.length];
};
