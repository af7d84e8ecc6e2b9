import { screen } from '@testing-library/react-native';
import { renderScreen } from '../test/renderScreen';
import { StepBadges } from './StepMarkers';

test.each([
  [45, '45 sec'],
  [120, '2 min'],
  [5430, '1 h 30 min 30 sec'],
])('shows a timer of %i seconds as %s', (seconds, expectedLabel) => {
  const recipe = { applianceSteps: [], timers: [{ stepIndex: 0, seconds }] };

  renderScreen(() => <StepBadges recipe={recipe} stepIndex={0} />);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});
