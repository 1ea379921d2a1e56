import { readFileSync } from 'node:fs';
import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import palette from '../palette.json';

extend([a11y]);

describe.each(Object.entries(palette))('the %s palette', (_, colors) => {
  const roles = Object.keys(colors);
  const grounds = roles.filter((role) => role.startsWith('surface'));
  const weakOf = (pairs, least) =>
    pairs.filter(([ink, ground]) => colord(colors[ink]).contrast(colors[ground]) < least);

  test('every text pair has a contrast of 4.5', () => {
    const named = roles
      .filter((role) => /^on/.test(role) && role !== 'onSurfaceVariant')
      .map((role) => [role, role[2].toLowerCase() + role.slice(3)]);
    const onGrounds = ['onSurface', 'onSurfaceVariant', 'primary', 'error'].flatMap((ink) =>
      grounds.map((ground) => [ink, ground]),
    );
    expect(weakOf([...named, ...onGrounds, ['inverseOnSurface', 'inverseSurface']], 4.5)).toEqual([]);
  });

  test('outlines have a contrast of 3', () => {
    expect(
      weakOf(
        grounds.map((ground) => ['outline', ground]),
        3,
      ),
    ).toEqual([]);
  });

  test.each(['app.json', 'public/index.html'])('%s opens on the page colour', (file) => {
    expect(readFileSync(file, 'utf8').toUpperCase()).toContain(colors.surface);
  });
});
