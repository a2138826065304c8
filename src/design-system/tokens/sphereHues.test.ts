import { getSphereHue } from './sphereHues';

it('selects the hue by the first word of a handle', () => {
  expect(getSphereHue('Amber Lynx 42')).toBe(getSphereHue('Amber Wren'));
  expect(getSphereHue('Amber Lynx')).not.toBe(getSphereHue('Mint Lynx'));
});

it('uses silver for a name without a known hue', () => {
  expect(getSphereHue('Theo Lindqvist')).toBe(getSphereHue('Silver Fox'));
});
