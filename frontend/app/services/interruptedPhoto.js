// Only Android ends an app while its camera is open. See the twin beside this file.

export const whileAway = (screen, pick) => pick();

export const findInterruptedPhoto = async () => null;

export const takeInterruptedPhoto = () => null;
