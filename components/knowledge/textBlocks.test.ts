import { parseTextBlocks } from './textBlocks';

test('markers at the start of a line make headings, lists and warnings', () => {
  expect(parseTextBlocks('# Before\r\n\r\n- Gloves\n2. Start\n! Stop')).toEqual([
    { kind: 'heading', text: 'Before' },
    { kind: 'bullet', text: 'Gloves' },
    { kind: 'step', text: 'Start', number: '2' },
    { kind: 'warning', text: 'Stop' },
  ]);
});

test.each(['-4 °C tonight', '2.5 litres a pot', '#12 is closed', '<b>Stop</b>'])('"%s" stays as typed', (text) => {
  expect(parseTextBlocks(text)).toEqual([{ kind: 'paragraph', text }]);
});
