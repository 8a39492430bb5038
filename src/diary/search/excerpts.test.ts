import { extractExcerpt } from './excerpts';

it('returns the line that matches the most prefixes', () => {
  const body = 'Blood pressure was fine\nBlood test on Friday';

  expect(extractExcerpt(body, ['blood', 'test'])).toBe('Blood test on Friday');
});

it('shortens a long line around the match', () => {
  const filler = 'word '.repeat(40);

  expect(extractExcerpt(`${filler}steroids ${filler}`, ['steroid'])).toMatch(
    /^…(word ){5}steroids( word){12}…$/,
  );
});

it('returns null without a match', () => {
  expect(extractExcerpt('Blood test', ['scan'])).toBeNull();
});
