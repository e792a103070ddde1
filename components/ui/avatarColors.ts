import { AVATAR_COLORS } from './theme/themes';

/** Returns the colour that `name` hashes to or, when that is in `usedColors`, the next unused one if there is any. */
export function getAvatarColor(name: string, usedColors: readonly string[] = []): string {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const startIndex = checksum % AVATAR_COLORS.length;
  const candidates = [...AVATAR_COLORS.slice(startIndex), ...AVATAR_COLORS.slice(0, startIndex)];
  return candidates.find((color) => !usedColors.includes(color)) ?? candidates[0]!;
}
