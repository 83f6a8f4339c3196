import { photoNamed } from '../../../../../test/support/forms';
import { isPhoto } from '../pictures';

test('only a still picture with its copies and its size can be drawn on', () => {
  const bare = photoNamed('seal');
  const taken = { ...bare, view: bare.original, thumbnail: bare.original, width: 40, height: 30 };
  expect(isPhoto(taken)).toBe(true);
  expect(isPhoto(bare)).toBe(false);
  expect(isPhoto({ ...taken, kind: 'video' })).toBe(false);
});
