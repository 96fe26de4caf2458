import { appendKey, parseKeypadQuantity } from './keypadInput';

it.each([
  ['12.5', '12.5'],
  ['.5', '0.5'],
  ['007', '7'],
  ['100', '100'],
  ['0.05', '0.05'],
  ['1..2.5', '1.25'],
])('turns the keys %s into the text %s', (keys, expectedText) => {
  expect([...keys].reduce(appendKey, '')).toBe(expectedText);
});

it.each([
  ['1.250', 1250],
  ['12.', 12_000],
])('reads the text %s as %i thousandths', (text, expectedQuantity) => {
  expect(parseKeypadQuantity(text)).toBe(expectedQuantity);
});
