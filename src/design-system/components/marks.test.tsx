import { render, screen } from '@testing-library/react-native';
import { RadialGradient } from 'react-native-svg';
import { Orb, Ripple, Sphere, SpherePair } from '..';

it('gives every gradient on a screen its own id', () => {
  render(
    <>
      <Ripple size={340} />
      <Orb size={226} label="15?" />
      <Orb size={148} />
      <SpherePair leftName="Sky Heron" rightName="Sky Fox" width={260} hasEntrance />
      <Sphere name="Sky Heron" size={40} />
    </>,
  );

  const gradientIds = screen
    .UNSAFE_getAllByType(RadialGradient)
    .map(({ props }): unknown => props.id);

  expect(new Set(gradientIds).size).toBe(gradientIds.length);
});
