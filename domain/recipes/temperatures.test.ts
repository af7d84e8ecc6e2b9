import { convertStepTemperatures, formatTemperature } from './temperatures';

test.each([
  [180, '350 °F'],
  [220, '425 °F'],
  [74, '165 °F'],
])('%d °C is shown as %s', (tempC, expected) => {
  expect(formatTemperature(tempC, 'us')).toBe(expected);
});

test.each([
  ['Heat the oven to 200 °C.', 'us', 'Heat the oven to 400 °F.'],
  ['Preheat to 350 degrees F (175 degrees C).', 'metric', 'Preheat to 175 °C.'],
  ['Preheat to 350 degrees F (175 degrees C).', 'us', 'Preheat to 350 °F.'],
  ['Heat to 180C/160C fan/gas 4, then wait.', 'metric', 'Heat to 180 °C (160 °C fan), then wait.'],
  ['Heat to 200 °C (180 °C fan).', 'us', 'Heat to 400 °F (350 °F fan).'],
  ['Heat to 200C/fan 180C/gas mark 6.', 'metric', 'Heat to 200 °C (180 °C fan).'],
  ['Bake at 425°.', 'metric', 'Bake at 220 °C.'],
  ['Cook until done (165°F).', 'metric', 'Cook until done (74 °C).'],
  ['Warm to 110-115°F.', 'metric', 'Warm to 43–46 °C.'],
  ['Boil the syrup to 127 °C.', 'us', 'Boil the syrup to 261 °F.'],
  ['Boil to 290°F on a thermometer.', 'metric', 'Boil to 143 °C on a thermometer.'],
  ['Add the syrup and bake at 180 °C.', 'us', 'Add the syrup and bake at 350 °F.'],
  ['Freeze at -18 °C.', 'us', 'Freeze at 0 °F.'],
])('converts "%s" to %s', (text, unitSystem, expected) => {
  expect(convertStepTemperatures(text, unitSystem)).toBe(expected);
});

test.each(['Add 12 c water.', 'Bake, then rotate the pan 180 degrees.', 'Add 200 chickpeas.'])(
  'leaves "%s" unchanged',
  (text) => {
    expect(convertStepTemperatures(text, 'us')).toBe(text);
  },
);
