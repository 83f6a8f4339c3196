import sharp from 'sharp';

import { isCutShort } from '../cutShort';

const picture = () =>
  sharp({ create: { width: 300, height: 300, channels: 3, background: 'red' } });

test.each(['png', 'jpeg', 'webp'] as const)(
  'a %s that lacks its end is found out, and one with more after its end is not',
  async (format) => {
    const whole = await picture().toFormat(format).toBuffer();
    const verdicts = [whole, Buffer.concat([whole, Buffer.alloc(99)]), whole.subarray(0, -20)].map(
      (bytes) => isCutShort(bytes, `image/${format}`),
    );
    expect(verdicts).toEqual([false, false, true]);
  },
);

test('the end of a JPEG’s thumbnail is not taken for its own', async () => {
  const whole = await picture().jpeg().toBuffer();
  const withThumbnail = Buffer.concat([
    Buffer.from('ffd8ffe10006ffd8ffd9', 'hex'),
    whole.subarray(2),
  ]);
  expect(isCutShort(withThumbnail, 'image/jpeg')).toBe(false);
  expect(isCutShort(withThumbnail.subarray(0, -20), 'image/jpeg')).toBe(true);
});
