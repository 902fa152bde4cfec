import React from 'react';
import { render, screen } from '@testing-library/react-native';
import { Logo } from './Logo';

it.each([
  ['postloom', 'P'],
  ['élan', 'É'],
  ['🪢 Knots', '🪢'],
  ['👩🏽‍💻 Dev', '👩🏽‍💻'],
  ['❤️ Notes', '❤️'],
  ['🇸🇪 Fika', '🇸🇪'],
  ['🇸🇪🇳🇴 Nordic', '🇸🇪'],
])('renders the initial of %s as %s', (name, expectedInitial) => {
  render(<Logo name={name} />);

  expect(screen.root).toHaveTextContent(expectedInitial);
});
