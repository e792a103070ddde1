import { getAvatarColor } from './avatarColors';
import { AVATAR_COLORS } from './theme/themes';

test('a name whose colour is used gets another one', () => {
  const usedColor = getAvatarColor('Sam Okafor');

  expect(getAvatarColor('Sam Okafor', [usedColor])).not.toBe(usedColor);
});

test('a name keeps its own colour once every colour is used', () => {
  expect(getAvatarColor('Sam Okafor', AVATAR_COLORS)).toBe(getAvatarColor('Sam Okafor'));
});
