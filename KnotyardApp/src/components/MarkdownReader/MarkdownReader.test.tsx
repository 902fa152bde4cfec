import React from 'react';
import {
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import fc from 'fast-check';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { MarkdownReader } from './MarkdownReader';

/** Presses every link, and gives the addresses that opened. */
const read = markdown => {
  const opened = [];
  render(
    <MarkdownReader markdown={markdown} onOpenLink={url => opened.push(url)} />,
  );
  screen.queryAllByRole('link').forEach(link => fireEvent.press(link));
  return opened;
};

const getAncestorStyles = text => {
  const styles = [];
  for (let node = screen.getByText(text); node; node = node.parent) {
    styles.push(StyleSheet.flatten(node.props.style) ?? {});
  }
  return styles;
};

it('opens written and bare web links, but takes no name for one', () => {
  expect(
    read('[Docs](https://a.example) and http://b.example, on Fly.io'),
  ).toEqual(['https://a.example', 'http://b.example']);
});

it.each([
  '[x](tel:123)',
  '[x](app.knotyard://me)',
  '[x](//a.example)',
  'a@b.example',
  '![x](data:image/png;base64,AA)',
  '<b>x</b>',
])('leaves %s as text', markdown => {
  expect(read(markdown)).toEqual([]);
  expect(screen.root).toHaveTextContent(markdown);
});

it('offers a picture as a link, without loading it', () => {
  expect(read('![Our chart](https://a.example/c.png)')).toEqual([
    'https://a.example/c.png',
  ]);
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  expect(
    read('[![Badge](https://a.example/b.png)](https://b.example)'),
  ).toEqual(['https://b.example']);
});

it.each(['```\nwide\n```', '    wide', '| a |\n| - |\n| wide |'])(
  'scrolls %j sideways',
  markdown => {
    read(markdown);

    const scroller = screen.UNSAFE_getByType(ScrollView);
    expect(scroller.props.horizontal).toBe(true);
    expect(within(scroller).getByText('wide')).toBeVisible();
  },
);

it('numbers a list from its start, inside bullets too', () => {
  read('- steps\n\n  3. three\n  4. four');

  expect(screen.root).toHaveTextContent('•steps3.three4.four');
});

it('keeps emphasis across a line break', () => {
  read('**one  \ntwo**');

  expect(screen.getByText('two')).toHaveStyle({
    fontFamily: 'Commissioner-Bold',
  });
});

it.each([
  [
    'a vast table',
    `${'|a'.repeat(200)}\n${'|-'.repeat(200)}${'\n|b'.repeat(200)}`,
  ],
  ['endless emphasis', `${'*'.repeat(2000)}a${'*'.repeat(2000)}`],
  ['endless quotes', `${'>'.repeat(90)} a`],
])('shows %s as it was typed', (_, markdown) => {
  read(markdown);

  expect(screen.getByText(markdown)).toBeVisible();
});

it('renders any jumble of marks, and opens only web addresses from it', () => {
  const marks = [
    '**',
    '*',
    '`',
    '\n',
    '  \n',
    '\n\n',
    '> ',
    '- ',
    '1. ',
    '# ',
    '|',
    '|-|\n',
    '[',
    '](http://a.example)',
    '](x:y)',
    '![i](http://a.example)',
    'word ',
  ];

  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...marks), maxLength: 12 }),
      markdown => {
        expect(
          read(markdown).filter(url => !url.startsWith('http://')),
        ).toEqual([]);
      },
    ),
    { seed: 7, numRuns: 300 },
  );
});

it.each([
  { block: 'paragraph', prefix: '', rtlStyle: { textAlign: 'right' } },
  { block: 'quote', prefix: '> ', rtlStyle: { borderRightWidth: 3 } },
  {
    block: 'list item',
    prefix: '- ',
    rtlStyle: { flexDirection: 'row-reverse' },
  },
])('mirrors only the right-to-left $block', ({ prefix, rtlStyle }) => {
  read(`${prefix}שלום\n\n${prefix}Hello`);

  expect(getAncestorStyles('שלום')).toContainEqual(
    expect.objectContaining(rtlStyle),
  );
  expect(getAncestorStyles('Hello')).not.toContainEqual(
    expect.objectContaining(rtlStyle),
  );
});
