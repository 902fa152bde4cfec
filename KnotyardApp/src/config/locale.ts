/** The language of the strings, and so of the figures set among them. */
export const LOCALE = 'en';
